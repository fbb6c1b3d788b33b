{{define "content"}}
  <form method="post" class="card stack narrow">
    <p>{{t "web.deactivate.text"}}</p>
    {{with .Data.OpenEntry}}
      <p class="alert warning">{{template "icon" "time"}}{{t "web.deactivate.openEntry" "Venue" .VenueName "Time" ($.FormatInstant .ClockInAt)}}</p>
    {{end}}
    <div>
      <h2>{{t "web.deactivate.shifts"}}</h2>
      <p class="muted">{{if .Data.FutureShifts}}{{t "web.deactivate.shiftsText"}}{{else}}{{t "web.deactivate.noShifts"}}{{end}}</p>
    </div>
    {{with .Data.FutureShifts}}
      <ul class="list">
        {{range .}}
          <li>
            <strong>{{$.FormatInstant .StartAt}}–{{$.FormatTime .EndAt}}</strong>
            <span class="muted">{{if .IsDraft}}<span class="badge neutral">{{t "web.value.draft"}}</span> {{end}}{{.VenueName}}</span>
          </li>
        {{end}}
      </ul>
    {{end}}
    <div class="actions">
      <button class="button danger">{{t "web.person.deactivate"}}</button>
      <a class="button plain" href="{{.BackPath}}">{{t "web.common.cancel"}}</a>
    </div>
  </form>
{{end}}
