{{define "subtitle"}}<p class="muted">{{t "web.start.intro" "Organization" .Profile.Organization.Name}}</p>{{end}}

{{define "stepMarker"}}
  {{if .IsDone}}
    <span class="avatar success" role="img" aria-label="{{t "web.start.done"}}">{{template "icon" "checkmark"}}</span>
  {{else}}
    <span class="avatar info" aria-hidden="true">{{.Number}}</span>
  {{end}}
{{end}}

{{define "content"}}
  <ol class="card list checklist narrow">
    <li>
      <div class="identity">
        {{template "stepMarker" dict "Number" 1 "IsDone" .Data.HasVenue}}
        <div><h2>{{t "web.start.venueTitle"}}</h2><p class="muted">{{t "web.venues.intro"}}</p></div>
      </div>
      <a class="button{{if not .Data.HasVenue}} primary{{end}}" href="/admin/venues/new">{{t "web.venues.add"}}</a>
    </li>
    <li>
      <div class="identity">
        {{template "stepMarker" dict "Number" 2 "IsDone" .Data.HasPeople}}
        <div><h2>{{t "web.start.peopleTitle"}}</h2><p class="muted">{{t "web.start.peopleText"}}</p></div>
      </div>
      {{if .Data.HasVenue}}
        <div class="actions">
          <a class="button{{if not .Data.HasPeople}} primary{{end}}" href="/admin/people/new">{{t "web.people.add"}}</a>
          <a class="button" href="/admin/people/import">{{t "web.import.title"}}</a>
        </div>
      {{end}}
    </li>
    <li>
      <div class="identity">
        {{template "stepMarker" dict "Number" 3 "IsDone" .Data.HasUsedApp}}
        <div><h2>{{t "web.start.appTitle"}}</h2><p class="muted">{{t "web.start.appText" "Email" .Profile.Email}}</p></div>
      </div>
      {{if or .Data.StoreLinks (not .Data.HasUsedApp)}}{{template "storeLinks" dict "Links" .Data.StoreLinks "Role" .Actor.Role}}{{end}}
    </li>
  </ol>
{{end}}
