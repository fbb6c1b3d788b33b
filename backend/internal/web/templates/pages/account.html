{{define "subtitle"}}<p class="muted">{{t (print "web.value." .Profile.Role)}} · {{.Profile.Email}}</p>{{end}}

{{define "content"}}
  <form method="post" class="card stack narrow">
    {{template "select" dict "Form" .Form "Name" "locale" "Label" (t "web.field.locale") "Options" languageOptions}}
    <div class="actions"><button class="button primary">{{t "web.common.save"}}</button></div>
  </form>
{{end}}
