{{define "actions"}}
  {{if and .Data.NewCount (not .Data.InvalidCount)}}
    <form method="post" action="/admin/people/import/confirm">
      <input type="hidden" name="encodedFile" value="{{.Data.EncodedFile}}">
      <button class="button primary">{{template "icon" "mail"}}{{t "web.import.confirm" "Count" .Data.NewCount}}</button>
    </form>
  {{end}}
{{end}}

{{define "content"}}
  <div class="figures">
    <div class="card"><p class="muted">{{t "web.import.new"}}</p><p class="figure">{{.Data.NewCount}}</p></div>
    <div class="card"><p class="muted">{{t "web.import.existing"}}</p><p class="figure">{{.Data.ExistingCount}}</p></div>
    <div class="card"><p class="muted">{{t "web.import.invalid"}}</p><p class="figure">{{.Data.InvalidCount}}</p></div>
  </div>
  {{with .Data.IgnoredHeadings}}<p class="alert warning">{{template "icon" "warning"}}{{t "web.import.ignored" "Names" .}}</p>{{end}}
  {{if .Data.Problems}}
    <p class="alert danger" role="alert">{{template "icon" "alert-circle"}}{{t "error.import_has_problems"}}</p>
    <div class="card table-card">
      <table id="problems">
        <thead><tr><th>{{t "web.import.row"}}</th><th>{{t "web.import.column"}}</th><th>{{t "web.import.value"}}</th><th>{{t "web.import.problem"}}</th></tr></thead>
        <tbody>
          {{range .Data.Problems}}
            <tr>
              <td data-label="{{t "web.import.row"}}"><strong>{{.RowNumber}}</strong></td>
              <td data-label="{{t "web.import.column"}}">{{with .ColumnName}}{{.}} · {{end}}{{.Heading}}</td>
              <td data-label="{{t "web.import.value"}}">{{.Value}}</td>
              <td class="field-error-text">{{.Message}}</td>
            </tr>
          {{end}}
        </tbody>
      </table>
    </div>
    {{template "importForm" .}}
  {{end}}
  {{with .Data.Rows}}
    <div class="card table-card">
      <table id="rows">
        <thead>
          <tr>
            <th>{{t "web.field.displayName"}}</th><th>{{t "web.field.role"}}</th><th>{{t "web.field.venueIds"}}</th>
            <th>{{t "web.field.positionIds"}}</th><th class="number">{{t "web.field.rateCents"}}</th><th>{{t "web.field.status"}}</th>
          </tr>
        </thead>
        <tbody>
          {{range .}}
            <tr>
              <th scope="row"><strong>{{.Person.DisplayName}}</strong><p class="hint">{{.Person.Email}}{{with .Person.EmployeeNumber}} · {{.}}{{end}}{{with .Person.Locale}} · {{languageName .}}{{end}}</p></th>
              <td data-label="{{t "web.field.role"}}">{{t (print "web.value." .Person.Role)}}</td>
              <td data-label="{{t "web.field.venueIds"}}">{{$.FormatVenues .Person.VenueIDs}}</td>
              <td data-label="{{t "web.field.positionIds"}}">{{$.FormatPositions .Person.PositionIDs}}</td>
              <td data-label="{{t "web.field.rateCents"}}" class="number">{{with .Person.RateCents}}{{$.FormatMoney .}}{{end}}</td>
              <td data-label="{{t "web.field.status"}}">
                {{if .AlreadyExists}}<span class="badge neutral">{{t "web.import.existing"}}</span>{{else}}<span class="badge success">{{t "web.import.new"}}</span>{{end}}
              </td>
            </tr>
          {{end}}
        </tbody>
      </table>
    </div>
  {{end}}
  {{with .Data.HiddenRowCount}}<p class="muted">{{t "web.import.moreRows" "Number" .}}</p>{{end}}
{{end}}
