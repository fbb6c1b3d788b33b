{{define "subtitle"}}<p class="muted">{{t "web.audit.intro"}}</p>{{end}}

{{define "content"}}
  <form class="filters" novalidate>
    {{template "select" dict "Form" .Form "Name" "entityType" "Label" (t "web.audit.what") "Options" .Data.EntityOptions "EmptyLabel" (t "web.audit.everything")}}
    {{template "select" dict "Form" .Form "Name" "actorId" "Label" (t "web.audit.who") "Options" .Data.ActorOptions "EmptyLabel" (t "web.audit.anyone")}}
    {{template "input" dict "Form" .Form "Name" "from" "Label" (t "web.field.from") "Type" "date"}}
    {{template "input" dict "Form" .Form "Name" "to" "Label" (t "web.field.to") "Type" "date"}}
    <button class="button">{{t "web.common.apply"}}</button>
  </form>
  {{with .Data.Rows}}
    <div class="card table-card">
      <table>
        <thead><tr><th>{{t "web.audit.what"}}</th><th>{{t "web.audit.who"}}</th><th>{{t "web.common.details"}}</th></tr></thead>
        <tbody>
          {{range .}}
            <tr>
              <th scope="row"><strong>{{.EntityLabel}}</strong> <span class="badge info">{{.ActionLabel}}</span><p class="hint">{{.Subject}}</p></th>
              <td>{{or .ActorName "Tapshift"}}<p class="hint">{{$.FormatInstant .CreatedAt}}</p></td>
              <td>
                <ul class="changes">
                  {{range .Changes}}{{template "change" .}}{{end}}
                  {{with .Reason}}<li><span class="muted">{{t "web.common.reason"}}:</span> {{.}}</li>{{end}}
                </ul>
              </td>
            </tr>
          {{end}}
        </tbody>
      </table>
    </div>
  {{else}}
    {{template "emptyState" dict "Icon" "list" "Title" (t "web.common.noMatchTitle") "Text" (t "web.common.noMatchText") "LinkURL" "/admin/audit-log" "LinkLabel" (t "web.common.clearFilters")}}
  {{end}}
  {{with .Data.NextURL}}<div class="actions"><a class="button" href="{{.}}">{{t "web.common.next"}}{{template "icon" "chevron-forward"}}</a></div>{{end}}
{{end}}
