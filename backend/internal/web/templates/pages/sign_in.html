{{define "content"}}
  <p class="muted">{{t "web.signIn.intro"}}</p>
  <form method="post" action="/admin/sign-in" class="stack" novalidate>
    {{template "input" dict "Form" .Form "Name" "email" "Label" (t "web.field.email") "Type" "email" "Autocomplete" "username"}}
    {{template "password" dict "Form" .Form "Name" "password" "Label" (t "web.field.password") "Autocomplete" "current-password"}}
    <button class="button primary">{{t "web.signIn.title"}}</button>
  </form>
  <a class="button plain" href="/admin/forgot-password">{{t "web.forgot.title"}}</a>
{{end}}
