{{define "content"}}
  <p class="alert success">{{template "icon" "phone-portrait"}}{{t "web.password.saved" "Email" .Data.Email}}</p>
  {{template "storeLinks" dict "Links" .Data.StoreLinks "Role" .Data.Role}}
  {{if ne .Data.Role "staff"}}<a class="button primary" href="/admin/sign-in">{{t "web.password.signInHere"}}</a>{{end}}
{{end}}
