{{define "content"}}
  <p class="alert info">{{template "icon" "mail"}}{{t "web.forgot.sent" "Email" (.Form.Get "email")}}</p>
  <a class="button plain" href="/admin/sign-in">{{t "web.forgot.back"}}</a>
{{end}}
