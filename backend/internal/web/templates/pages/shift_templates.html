{{define "subtitle"}}<p class="muted">{{t "web.templates.intro"}}</p>{{end}}

{{define "content"}}
  <ul class="card list link-list narrow">
    {{range .Profile.ShiftTemplates}}
      <li>
        <div class="identity">
          <span class="avatar {{.Name}}">{{template "icon" "time"}}</span>
          <div>
            <a class="row-link" href="/admin/shift-templates/{{.ID}}">{{t (print "web.value." .Name)}}</a>
            <p class="hint">{{$.FormatTimeOfDay .Start}}–{{$.FormatTimeOfDay .End}}</p>
          </div>
        </div>
        <span class="badge number {{.Name}}">{{t "web.templates.length" "Duration" ($.FormatMinutes (templateMinutes .Start .End))}}</span>
        {{template "icon" "chevron-forward"}}
      </li>
    {{end}}
  </ul>
{{end}}
