{{define "subtitle"}}<p class="muted">{{template "personStatus" .Data.Status}} {{t (print "web.value." .Data.Role)}}</p>{{end}}

{{define "actions"}}
  {{if and .Data.CanChangeEmployment (eq .Data.Status "inactive")}}
    <form method="post" action="/admin/people/{{.Data.ID}}/reactivate"><button class="button primary">{{t "web.person.reactivate"}}</button></form>
  {{end}}
{{end}}

{{define "content"}}
  {{if .Data.CanInvite}}{{template "invitation" .}}{{end}}
  <div class="columns">
    {{if .Data.CanEdit}}
      <form method="post" action="/admin/people/{{.Data.ID}}" class="card stack" novalidate>
        <h2>{{t "web.common.details"}}</h2>
        {{template "original" .Form}}
        {{template "personFields" dict "Form" .Form "Options" .Data.Options "IsEmailReadOnly" (not .Data.CanChangeEmail)}}
        <div class="actions"><button class="button primary">{{t "web.common.save"}}</button></div>
      </form>
    {{else}}
      <section class="card stack">
        <h2>{{t "web.common.details"}}</h2>
        <ul class="list">
          <li><span class="muted">{{t "web.field.email"}}</span>{{.Data.Email}}</li>
          <li><span class="muted">{{t "web.field.venueIds"}}</span>{{.FormatVenues .Data.VenueIDs}}</li>
          <li><span class="muted">{{t "web.field.positionIds"}}</span>{{or (.FormatPositions .Data.PositionIDs) "–"}}</li>
          <li><span class="muted">{{t "web.field.employeeNumber"}}</span>{{or .Data.EmployeeNumber "–"}}</li>
        </ul>
        <p class="alert info">{{template "icon" "lock-closed"}}{{t "web.person.readOnly"}}</p>
      </section>
    {{end}}
    <div class="stack">
      {{template "rates" .}}
      {{if and .Data.CanChangeEmployment (ne .Data.Status "inactive")}}
        <section class="card stack">
          <div><h2>{{t "web.person.leaving"}}</h2><p class="muted">{{t "web.deactivate.text"}}</p></div>
          <div class="actions"><a class="button danger" href="/admin/people/{{.Data.ID}}/deactivate">{{t "web.person.deactivate"}}</a></div>
        </section>
      {{end}}
    </div>
  </div>
{{end}}

{{define "invitation"}}
  <section class="card stack">
    <div><h2>{{t "web.invitation.title"}}</h2><p class="muted">{{t "web.invitation.text"}}</p></div>
    {{if .Form.Get "invitationLink"}}
      {{template "input" dict "Form" .Form "Name" "invitationLink" "Label" (t "web.invitation.link") "IsReadOnly" true "Hint" (t "web.invitation.linkHint")}}
      <div class="actions">
        <button type="button" class="button primary" data-copy="invitationLink" data-copied-label="{{t "web.invitation.copied"}}" aria-live="polite">{{t "web.invitation.copy"}}</button>
      </div>
    {{else}}
      <div class="actions">
        <form method="post" action="/admin/people/{{.Data.ID}}/invitation"><button class="button">{{template "icon" "mail"}}{{t "web.invitation.resend"}}</button></form>
        <form method="post" action="/admin/people/{{.Data.ID}}/invitation-link"><button class="button">{{template "icon" "link"}}{{t "web.invitation.issueLink"}}</button></form>
      </div>
    {{end}}
  </section>
{{end}}

{{define "rates"}}
  <section class="card stack">
    <div><h2>{{t "web.field.rateCents"}}</h2><p class="figure">{{.FormatRate .Data.Person}}</p></div>
    {{with .Data.Rates}}
      <ul class="list">
        {{range .}}
          {{$label := t "web.common.fromDate" "Date" .EffectiveFrom}}
          <li>
            <span class="muted">{{$label}}{{if .EffectiveFrom.After $.Data.Today}} <span class="badge info">{{t "web.person.upcoming"}}</span>{{end}}</span>
            <div class="actions">
              <strong class="number">{{$.FormatMoney .RateCents}}</strong>
              {{if and $.Data.CanChangeEmployment (gt (len $.Data.Rates) 1)}}
                {{template "removeButton" dict "Action" (print "/admin/people/" $.Data.ID "/rates/delete") "Date" .EffectiveFrom "Label" $label}}
              {{end}}
            </div>
          </li>
        {{end}}
      </ul>
      <p class="hint">{{t "web.person.ratesHint"}}</p>
    {{end}}
    {{if .Data.CanChangeEmployment}}
      <form method="post" action="/admin/people/{{.Data.ID}}/rates" class="stack" novalidate>
        <div class="field-row">
          {{template "input" dict "Form" .Form "Name" "rateCents" "Label" (print (t "web.person.newRate") " (" .Profile.Organization.Currency ")") "InputMode" "decimal"}}
          {{template "input" dict "Form" .Form "Name" "effectiveFrom" "Label" (t "web.field.effectiveFrom") "Type" "date"}}
        </div>
        <div class="actions"><button class="button">{{t "web.person.saveRate"}}</button></div>
      </form>
    {{else if .Data.CanEdit}}
      <p class="alert info">{{template "icon" "lock-closed"}}{{t "web.person.otherVenues"}}</p>
    {{end}}
  </section>
{{end}}
