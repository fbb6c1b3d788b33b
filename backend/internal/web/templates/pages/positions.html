{{define "subtitle"}}<p class="muted">{{t "web.positions.intro"}}</p>{{end}}

{{define "content"}}
  <div class="columns">
    {{with .Profile.Positions}}
      <ul class="card list link-list">
        {{range .}}
          <li>
            <div class="identity">
              <span class="avatar evening">{{template "icon" "ribbon"}}</span>
              <div><a class="row-link" href="/admin/positions/{{.ID}}">{{.Name}}</a></div>
            </div>
            {{template "icon" "chevron-forward"}}
          </li>
        {{end}}
      </ul>
    {{end}}
    <form method="post" class="card stack" novalidate>
      <h2>{{t "web.positions.add"}}</h2>
      {{template "input" dict "Form" .Form "Name" "name" "Label" (t "web.field.name")}}
      <div class="actions"><button class="button primary">{{template "icon" "add"}}{{t "web.positions.add"}}</button></div>
    </form>
  </div>
{{end}}
