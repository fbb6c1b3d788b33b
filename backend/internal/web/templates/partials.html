{{define "icon"}}<svg class="icon" aria-hidden="true"><use href="{{staticURL "icons.svg"}}#{{.}}"/></svg>{{end}}

{{define "brand"}}<div class="brand"><img src="{{staticURL "logo.svg"}}" alt="">Tapshift</div>{{end}}

{{define "messages"}}
  {{with .Notice}}<p class="alert success" role="status">{{template "icon" "checkmark-circle"}}{{.}}</p>{{end}}
  {{if .Form.ConcurrentChanges}}
    <div class="alert warning" role="alert">
      {{template "icon" "warning"}}
      <div class="alert-body">
        <strong>{{t "web.stale.title"}}</strong>
        <ul class="changes">{{range .Form.ConcurrentChanges}}{{template "change" .}}{{end}}</ul>
        <p>{{t "web.stale.text"}}</p>
      </div>
    </div>
  {{else if .Form.Message}}
    <p class="alert danger" role="alert">{{template "icon" "alert-circle"}}{{.Form.Message}}</p>
  {{end}}
{{end}}

{{define "change"}}
  <li><span class="muted">{{.Label}}:</span> {{with .Before}}{{.}} → {{end}}{{or .After "–"}}</li>
{{end}}

{{/* Takes a dict with Icon, Title and Text, and optionally LinkURL and LinkLabel. */}}
{{define "emptyState"}}
  <div class="card empty-state">
    <span class="avatar info">{{template "icon" .Icon}}</span>
    <h2>{{.Title}}</h2>
    <p class="muted">{{.Text}}</p>
    {{with .LinkURL}}<a class="button primary" href="{{.}}">{{$.LinkLabel}}</a>{{end}}
  </div>
{{end}}

{{/* Takes a dict with Links and Role. */}}
{{define "storeLinks"}}
  {{with .Links}}
    <div class="actions store-links">
      {{range .}}<a class="button" href="{{.URL}}" target="_blank">{{template "icon" "download"}}{{.StoreName}}</a>{{end}}
    </div>
  {{else}}
    <p class="hint">{{if eq .Role "owner"}}{{t "getApp.askOperator"}}{{else}}{{t "getApp.askInviter"}}{{end}}</p>
  {{end}}
{{end}}

{{define "personStatus" -}}
  <span class="badge {{if eq . "active"}}success{{else if eq . "invited"}}warning{{else}}neutral{{end}}">{{t (print "web.value." .)}}</span>
{{- end}}

{{/* Takes a dict with Action, Date and Label: a button that removes the record with that effective date. */}}
{{define "removeButton"}}
  <form method="post" action="{{.Action}}">
    <input type="hidden" name="effectiveFrom" value="{{.Date}}">
    <button class="icon-button" aria-label="{{t "web.common.remove"}}: {{.Label}}" data-confirm="{{t "web.common.confirmRemove" "Name" .Label}}">{{template "icon" "trash"}}</button>
  </form>
{{end}}

{{/* Takes a dict with Form, Options and IsEmailReadOnly. */}}
{{define "personFields"}}
  {{template "input" dict "Form" .Form "Name" "displayName" "Label" (t "web.field.displayName")}}
  {{template "input" dict "Form" .Form "Name" "email" "Label" (t "web.field.email") "Type" "email" "IsReadOnly" .IsEmailReadOnly "Hint" (and .IsEmailReadOnly (t "error.email_needs_owner"))}}
  {{template "choices" dict "Form" .Form "Name" "role" "Label" (t "web.field.role") "Type" "radio" "Options" .Options.Roles "Hint" (t "web.person.roleHint")}}
  {{template "choices" dict "Form" .Form "Name" "venueIds" "Label" (t "web.field.venueIds") "Type" "checkbox" "Options" .Options.Venues "Hint" (and (not .Options.Venues) (t "web.venues.emptyTitle"))}}
  {{template "choices" dict "Form" .Form "Name" "positionIds" "Label" (t "web.field.positionIds") "Type" "checkbox" "Options" .Options.Positions "Hint" (t "web.person.positionsHint")}}
  <div class="field-row">
    {{template "input" dict "Form" .Form "Name" "employeeNumber" "Label" (t "web.field.employeeNumber") "IsOptional" true}}
    {{template "select" dict "Form" .Form "Name" "locale" "Label" (t "web.field.locale") "Options" languageOptions "EmptyLabel" (t "web.person.deviceLanguage")}}
  </div>
{{end}}

{{/* Staff and managers cannot be added before the first venue. */}}
{{define "missingVenue"}}
  {{if and .Actor.IsOwner (not .Profile.Venues)}}
    <p class="alert info narrow">
      {{template "icon" "information-circle"}}
      <span>{{t "web.person.venueFirst"}} <a href="/admin/venues/new">{{t "web.venues.add"}}</a></span>
    </p>
  {{end}}
{{end}}

{{define "importForm"}}
  <form method="post" action="/admin/people/import" enctype="multipart/form-data" class="card stack" novalidate>
    <div class="field">
      <label for="file">{{t "web.import.file"}}</label>
      <input id="file" name="file" type="file" accept=".csv,.tsv,.txt,.xlsx" {{template "fieldState" dict "Form" .Form "Name" "file"}}>
      {{template "fieldNotes" dict "Form" .Form "Name" "file" "Hint" (t "web.import.fileHint")}}
    </div>
    <div class="actions"><button class="button primary">{{template "icon" "cloud-upload"}}{{t "web.import.check"}}</button></div>
  </form>
{{end}}
