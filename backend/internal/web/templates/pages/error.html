{{define "content"}}
  <p class="alert danger">{{template "icon" "alert-circle"}}{{.Data}}</p>
  <div class="actions"><a class="button" href="/admin/">{{t "web.error.home"}}</a></div>
{{end}}
