{{define "subtitle"}}<p class="muted">{{t "web.import.intro"}}</p>{{end}}

{{define "content"}}
  {{template "missingVenue" .}}
  <div class="columns">
    {{template "importForm" .}}
    <section class="card stack">
      <h2>{{t "web.import.columns"}}</h2>
      <div class="choices">{{range .Data}}<span class="badge info">{{.}}</span>{{end}}</div>
      <p class="muted">{{t "web.import.columnsText"}}</p>
      <div class="actions"><a class="button" href="/admin/people/import/template">{{template "icon" "download"}}{{t "web.import.template"}}</a></div>
    </section>
  </div>
{{end}}
