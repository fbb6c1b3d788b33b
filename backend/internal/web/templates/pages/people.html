{{define "subtitle"}}
  {{if .Data.VenueCount}}<p class="muted">{{t "web.people.summary" "Active" .Data.ActiveCount "Count" .Data.VenueCount}}</p>{{end}}
{{end}}

{{define "actions"}}
  <div class="actions">
    <a class="button" href="/admin/people/import">{{t "web.import.title"}}</a>
    <a class="button primary" href="/admin/people/new">{{template "icon" "add"}}{{t "web.people.add"}}</a>
  </div>
{{end}}

{{define "content"}}
  <form class="filters" role="search">
    <div class="search">
      {{template "icon" "search"}}
      <input type="search" name="search" value="{{.Form.Get "search"}}" placeholder="{{t "web.people.search"}}" aria-label="{{t "web.people.search"}}">
    </div>
    {{template "select" dict "Form" .Form "Name" "venueId" "Label" (t "web.entity.venue") "IsLabelHidden" true "Options" .Data.VenueOptions "EmptyLabel" (t "web.common.allVenues")}}
    {{template "select" dict "Form" .Form "Name" "role" "Label" (t "web.field.role") "IsLabelHidden" true "Options" .Data.RoleOptions "EmptyLabel" (t "web.people.allRoles")}}
    {{template "select" dict "Form" .Form "Name" "status" "Label" (t "web.field.status") "IsLabelHidden" true "Options" .Data.StatusOptions "EmptyLabel" (t "web.people.allStatuses")}}
    <button class="button">{{t "web.common.apply"}}</button>
  </form>
  {{if .Data.People}}
    <div class="card table-card">
      <table>
        <thead>
          <tr>
            <th>{{t "web.field.displayName"}}</th><th>{{t "web.field.role"}}</th><th>{{t "web.field.venueIds"}}</th>
            <th>{{t "web.field.positionIds"}}</th><th class="number">{{t "web.field.rateCents"}}</th><th>{{t "web.field.status"}}</th>
          </tr>
        </thead>
        <tbody>
          {{range .Data.People}}
            <tr>
              <th scope="row">
                <div class="identity">
                  <span class="avatar {{if eq .Status "inactive"}}neutral{{else}}{{$.GetAvatarTone .ID}}{{end}}" aria-hidden="true">{{$.FormatInitials .DisplayName}}</span>
                  <div><a class="row-link" href="/admin/people/{{.ID}}">{{.DisplayName}}</a><p class="hint">{{.Email}}</p></div>
                </div>
              </th>
              <td data-label="{{t "web.field.role"}}">{{t (print "web.value." .Role)}}</td>
              <td data-label="{{t "web.field.venueIds"}}">{{if eq .Role "owner"}}{{t "web.common.allVenues"}}{{else}}{{$.FormatVenues .VenueIDs}}{{end}}</td>
              <td data-label="{{t "web.field.positionIds"}}">{{$.FormatPositions .PositionIDs}}</td>
              <td data-label="{{t "web.field.rateCents"}}" class="number">{{$.FormatRate .}}</td>
              <td data-label="{{t "web.field.status"}}">{{template "personStatus" .Status}}</td>
            </tr>
          {{end}}
        </tbody>
      </table>
    </div>
  {{else}}
    {{template "emptyState" dict "Icon" "search" "Title" (t "web.common.noMatchTitle") "Text" (t "web.common.noMatchText") "LinkURL" "/admin/people" "LinkLabel" (t "web.common.clearFilters")}}
  {{end}}
  <div class="actions">
    {{with .Data.PreviousURL}}<a class="button" href="{{.}}">{{template "icon" "chevron-back"}}{{t "web.common.previous"}}</a>{{end}}
    {{with .Data.NextURL}}<a class="button" href="{{.}}">{{t "web.common.next"}}{{template "icon" "chevron-forward"}}</a>{{end}}
  </div>
{{end}}
