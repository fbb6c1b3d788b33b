{{define "subtitle"}}
  <p class="muted">{{with .Profile.Organization.PayrollLockedThrough}}{{t "web.payroll.lockedThrough" "Date" ($.FormatDate .)}}{{else}}{{t "web.payroll.notLocked"}}{{end}}</p>
{{end}}

{{define "actions"}}
  {{if and .Data.Report .Data.Report.Rows}}
    <div class="actions">
      <a class="button" href="/admin/payroll/export?{{.Data.Query}}&amp;layout=entries">{{t "web.payroll.downloadEntries"}}</a>
      <a class="button primary" href="/admin/payroll/export?{{.Data.Query}}&amp;layout=summary">{{template "icon" "download"}}{{t "web.payroll.downloadSummary"}}</a>
    </div>
  {{end}}
{{end}}

{{define "content"}}
  <div class="choices">
    {{range .Data.Periods}}<a class="choice" href="{{.URL}}"{{if .IsSelected}} aria-current="true"{{end}}>{{.Label}}</a>{{end}}
  </div>
  <form class="filters" action="/admin/payroll" novalidate>
    {{template "input" dict "Form" .Form "Name" "from" "Label" (t "web.field.from") "Type" "date"}}
    {{template "input" dict "Form" .Form "Name" "to" "Label" (t "web.field.to") "Type" "date"}}
    {{template "select" dict "Form" .Form "Name" "venueId" "Label" (t "web.entity.venue") "Options" .Data.VenueOptions "EmptyLabel" (t "web.common.allVenues")}}
    <button class="button">{{t "web.common.apply"}}</button>
  </form>
  {{if .Data.UnreviewedItems}}{{template "unreviewedItems" .}}{{end}}
  {{if .Data.MissedShifts.Count}}{{template "missedShifts" .}}{{end}}
  {{if not .Data.Report}}
  {{else if .Data.Report.Rows}}
    {{template "report" .}}
  {{else}}
    {{template "emptyState" dict "Icon" "cash" "Title" (t "web.payroll.emptyTitle") "Text" (t "web.payroll.emptyText")}}
  {{end}}
  {{if .Actor.IsOwner}}{{template "lock" .}}{{end}}
{{end}}

{{define "unreviewedItems"}}
  <details class="card disclosure"{{if .Form.Message}} open{{end}}>
    <summary>
      <div class="identity">
        <span class="avatar warning">{{template "icon" "warning"}}</span>
        <div><h2>{{t "web.payroll.unreviewed" "Number" (len .Data.UnreviewedItems)}}</h2><p class="muted">{{t "web.payroll.unreviewedText"}}</p></div>
      </div>
      {{template "icon" "chevron-forward"}}
    </summary>
    <ul class="list" id="unreviewed">
      {{range .Data.UnreviewedItems}}
        <li>
          <div><strong>{{.UserName}}</strong><p class="hint">{{.VenueName}} · {{$.FormatInstant .ClockInAt}}</p></div>
          <div class="choices">
            {{if eq .Kind "correctionRequest"}}<span class="badge info">{{t "web.entity.correctionRequest"}}</span>{{end}}
            {{if eq .Kind "openEntry"}}<span class="badge success">{{t "web.payroll.openEntry"}}</span>{{end}}
            {{range .Flags}}<span class="badge warning">{{t (print "web.value." .)}}</span>{{end}}
          </div>
        </li>
      {{end}}
    </ul>
  </details>
{{end}}

{{define "missedShifts"}}
  <details class="card disclosure">
    <summary>
      <div class="identity">
        <span class="avatar warning">{{template "icon" "time"}}</span>
        <div><h2>{{t "web.payroll.missedShifts" "Number" .Data.MissedShifts.Count}}</h2><p class="muted">{{t "web.payroll.missedShiftsText"}}</p></div>
      </div>
      {{template "icon" "chevron-forward"}}
    </summary>
    <ul class="list" id="missed-shifts">
      {{range .Data.MissedShifts.Items}}
        <li><div><strong>{{.UserName}}</strong><p class="hint">{{.VenueName}} · {{$.FormatInstant .StartAt}}</p></div></li>
      {{end}}
    </ul>
  </details>
{{end}}

{{define "report"}}
  <div class="card table-card">
    <table>
      <thead>
        <tr>
          <th>{{t "web.field.displayName"}}</th><th class="number">{{t "web.payroll.regular"}}</th><th class="number">{{t "web.overtime.title"}}</th>
          <th class="number">{{t "web.field.rateCents"}}</th><th class="number">{{t "web.payroll.cost"}}</th>
        </tr>
      </thead>
      <tbody>
        {{range .Data.Report.Rows}}
          <tr>
            <th scope="row">
              <div class="identity">
                <span class="avatar {{if .Active}}{{$.GetAvatarTone .UserID}}{{else}}neutral{{end}}" aria-hidden="true">{{$.FormatInitials .UserName}}</span>
                <div><strong>{{.UserName}}</strong>{{with .EmployeeNumber}}<p class="hint">{{.}}</p>{{end}}</div>
              </div>
            </th>
            <td data-label="{{t "web.payroll.regular"}}" class="number">{{$.FormatMinutes .RegularMinutes}}</td>
            <td data-label="{{t "web.overtime.title"}}" class="number">
              {{if .OvertimeMinutes}}<span class="badge warning">{{$.FormatMinutes .OvertimeMinutes}}</span>{{else}}<span class="muted">–</span>{{end}}
            </td>
            <td data-label="{{t "web.field.rateCents"}}" class="number">{{range $index, $cents := .HourlyRatesCents}}{{if $index}} → {{end}}{{$.FormatMoney $cents}}{{end}}</td>
            <td data-label="{{t "web.payroll.cost"}}" class="number"><strong>{{$.FormatMoney .CostCents}}</strong></td>
          </tr>
        {{end}}
      </tbody>
      <tfoot>
        {{with .Data.Report.Totals}}
          <tr>
            <th scope="row">{{t "web.payroll.total"}}</th>
            <td data-label="{{t "web.payroll.regular"}}" class="number">{{$.FormatMinutes .RegularMinutes}}</td>
            <td data-label="{{t "web.overtime.title"}}" class="number">{{$.FormatMinutes .OvertimeMinutes}}</td>
            <td></td>
            <td data-label="{{t "web.payroll.cost"}}" class="number">{{$.FormatMoney .CostCents}}</td>
          </tr>
        {{end}}
      </tfoot>
    </table>
  </div>
  {{if .Data.IsPartial}}<p class="alert info">{{template "icon" "information-circle"}}{{t "web.payroll.partial"}}</p>{{end}}
{{end}}

{{define "lock"}}
  <div class="columns">
    <form method="post" action="/admin/payroll/lock?{{.Data.Query}}" class="card stack narrow" novalidate>
      <div><h2>{{t "web.payroll.lock"}}</h2><p class="muted">{{t "web.payroll.lockText"}}</p></div>
      {{template "input" dict "Form" .Form "Name" "through" "Label" (t "web.field.lockedThrough") "Type" "date"}}
      <div class="actions"><button class="button" data-confirm="{{t "web.payroll.confirmLock"}}">{{template "icon" "lock-closed"}}{{t "web.payroll.lock"}}</button></div>
    </form>
    {{if .Profile.Organization.PayrollLockedThrough}}
      <form method="post" action="/admin/payroll/reopen?{{.Data.Query}}" class="card stack" novalidate>
        <div><h2>{{t "web.payroll.reopen"}}</h2><p class="muted">{{t "web.payroll.reopenText"}}</p></div>
        {{template "input" dict "Form" .Form "Name" "reopenFrom" "Label" (t "web.payroll.reopenFrom") "Type" "date"}}
        {{template "input" dict "Form" .Form "Name" "reason" "Label" (t "web.common.reason")}}
        <div class="actions"><button class="button">{{template "icon" "lock-open"}}{{t "web.payroll.reopen"}}</button></div>
      </form>
    {{end}}
  </div>
{{end}}
