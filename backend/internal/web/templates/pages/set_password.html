{{define "content"}}
  {{if .Data.IsActivated}}
    <p class="muted">{{t "web.password.resetIntro"}}</p>
  {{else}}
    <p class="muted">{{t "web.password.invitationIntro" "Organization" .Data.OrganizationName}}</p>
  {{end}}
  <form method="post" action="/admin/set-password" class="stack" novalidate>
    <input type="hidden" name="token" value="{{.Form.Get "token"}}">
    <div class="field">
      <label for="email">{{t "web.field.email"}}</label>
      <input id="email" type="email" value="{{.Data.Email}}" autocomplete="username" readonly>
    </div>
    {{template "password" dict "Form" .Form "Name" "newPassword" "Label" (t "web.field.newPassword") "Hint" (t "web.password.hint") "Autocomplete" "new-password"}}
    <button class="button primary">{{t "web.password.submit"}}</button>
  </form>
{{end}}
