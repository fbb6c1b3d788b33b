{{define "subtitle"}}<p class="muted">{{t (print "web.value." .Profile.Role)}} · {{.Profile.Email}}</p>{{end}}

{{define "content"}}
  <form method="post" action="/admin/account" class="card stack narrow">
    {{template "select" dict "Form" .Form "Name" "locale" "Label" (t "web.field.locale") "Options" languageOptions}}
    <div class="actions"><button class="button primary">{{t "web.common.save"}}</button></div>
  </form>
  <form method="post" action="/admin/account/password-link" class="card stack narrow">
    <div><h2>{{t "web.field.password"}}</h2><p class="muted">{{t "web.account.passwordText"}}</p></div>
    <div class="actions"><button class="button">{{template "icon" "mail"}}{{t "web.forgot.submit"}}</button></div>
  </form>
{{end}}
