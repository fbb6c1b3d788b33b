{{define "content"}}
  <div class="columns">
    <form method="post" action="/admin/organization" class="card stack" novalidate>
      <h2>{{t "web.common.details"}}</h2>
      {{template "original" .Form}}
      {{template "input" dict "Form" .Form "Name" "name" "Label" (t "web.field.name")}}
      {{template "input" dict "Form" .Form "Name" "currency" "Label" (t "web.field.currency") "List" "currencies" "Hint" (t "web.organization.currencyHint")}}
      {{template "input" dict "Form" .Form "Name" "timezone" "Label" (t "web.field.timezone") "List" "timezones" "Hint" (t "web.organization.timezoneHint")}}
      <datalist id="currencies" data-intl-key="currency"></datalist>
      <datalist id="timezones" data-intl-key="timeZone"></datalist>
      <div class="actions"><button class="button primary">{{t "web.common.save"}}</button></div>
    </form>
    <section class="card stack">
      <div><h2>{{t "web.overtime.title"}}</h2><p class="muted">{{t "web.overtime.intro"}}</p></div>
      <ul class="list">
        {{range .Data.Rules}}
          {{$label := t "web.overtime.default"}}
          {{if not .EffectiveFrom.IsZero}}{{$label = t "web.common.fromDate" "Date" .EffectiveFrom}}{{end}}
          <li>
            <div>
              <strong>{{t "web.overtime.rule" "Multiplier" ($.FormatHundredths .MultiplierPercent) "Hours" ($.FormatMinutes .ThresholdMinutes)}}</strong>
              <p class="hint">{{$label}}</p>
            </div>
            <div class="actions">
              {{if eq . $.Data.CurrentRule}}<span class="badge success">{{t "web.overtime.current"}}</span>{{end}}
              {{if not .EffectiveFrom.IsZero}}
                {{template "removeButton" dict "Action" "/admin/organization/overtime-rules/delete" "Date" .EffectiveFrom "Label" $label}}
              {{end}}
            </div>
          </li>
        {{end}}
      </ul>
      <form method="post" action="/admin/organization/overtime-rules" class="stack" novalidate>
        <h3>{{t "web.overtime.new"}}</h3>
        <div class="field-row">
          {{template "input" dict "Form" .Form "Name" "thresholdMinutes" "Label" (t "web.field.thresholdMinutes") "InputMode" "decimal"}}
          {{template "input" dict "Form" .Form "Name" "multiplierPercent" "Label" (t "web.field.multiplierPercent") "InputMode" "decimal"}}
        </div>
        {{template "input" dict "Form" .Form "Name" "effectiveFrom" "Label" (t "web.field.effectiveFrom") "Type" "date" "Hint" (t "web.overtime.dateHint")}}
        <div class="actions"><button class="button">{{t "web.overtime.save"}}</button></div>
      </form>
    </section>
  </div>
{{end}}
