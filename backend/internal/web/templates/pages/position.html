{{define "content"}}
  <form method="post" action="/admin/positions/{{.Data.ID}}" class="card stack narrow" novalidate>
    {{template "original" .Form}}
    {{template "input" dict "Form" .Form "Name" "name" "Label" (t "web.field.name")}}
    <div class="actions">
      <button class="button primary">{{t "web.common.save"}}</button>
      <button class="button danger" formaction="/admin/positions/{{.Data.ID}}/delete" data-confirm="{{t "web.common.confirmRemove" "Name" .Data.Name}}">{{t "web.common.remove"}}</button>
    </div>
  </form>
{{end}}
