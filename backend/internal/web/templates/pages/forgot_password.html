{{define "content"}}
  <p class="muted">{{t "web.forgot.intro"}}</p>
  <form method="post" action="/admin/forgot-password" class="stack" novalidate>
    {{template "input" dict "Form" .Form "Name" "email" "Label" (t "web.field.email") "Type" "email" "Autocomplete" "username"}}
    <button class="button primary">{{t "web.forgot.submit"}}</button>
  </form>
  <a class="button plain" href="/admin/sign-in">{{t "web.forgot.back"}}</a>
{{end}}
