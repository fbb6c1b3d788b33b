{{define "subtitle"}}<p class="muted">{{t "web.person.newIntro"}}</p>{{end}}

{{define "content"}}
  {{template "missingVenue" .}}
  <form method="post" class="card stack narrow" novalidate>
    {{template "personFields" dict "Form" .Form "Options" .Data}}
    {{template "input" dict "Form" .Form "Name" "rateCents" "Label" (print (t "web.field.rateCents") " (" .Profile.Organization.Currency ")") "InputMode" "decimal" "Hint" (t "web.person.rateHint")}}
    <div class="actions"><button class="button primary">{{template "icon" "mail"}}{{t "web.person.create"}}</button></div>
  </form>
{{end}}
