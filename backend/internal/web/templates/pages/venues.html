{{define "subtitle"}}<p class="muted">{{t "web.venues.intro"}}</p>{{end}}

{{define "actions"}}
  {{if .Profile.Venues}}<a class="button primary" href="/admin/venues/new">{{template "icon" "add"}}{{t "web.venues.add"}}</a>{{end}}
{{end}}

{{define "content"}}
  {{with .Profile.Venues}}
    <div class="card table-card">
      <table>
        <thead><tr><th>{{t "web.field.name"}}</th><th>{{t "web.field.coordinates"}}</th><th class="number">{{t "web.field.geofenceRadiusM"}}</th><th>{{t "web.field.status"}}</th></tr></thead>
        <tbody>
          {{range .}}
            <tr>
              <th scope="row">
                <div class="identity">
                  <span class="avatar {{if .Active}}info{{else}}neutral{{end}}">{{template "icon" "location"}}</span>
                  <div><a class="row-link" href="/admin/venues/{{.ID}}">{{.Name}}</a></div>
                </div>
              </th>
              <td data-label="{{t "web.field.coordinates"}}">{{coordinates .Latitude .Longitude}}</td>
              <td data-label="{{t "web.field.geofenceRadiusM"}}" class="number">{{.GeofenceRadiusM}}</td>
              <td data-label="{{t "web.field.status"}}">
                {{if .Active}}<span class="badge success">{{t "web.venues.active"}}</span>{{else}}<span class="badge neutral">{{t "web.venues.inactive"}}</span>{{end}}
              </td>
            </tr>
          {{end}}
        </tbody>
      </table>
    </div>
  {{else}}
    {{template "emptyState" dict "Icon" "location" "Title" (t "web.venues.emptyTitle") "Text" (t "web.venues.emptyText") "LinkURL" "/admin/venues/new" "LinkLabel" (t "web.venues.add")}}
  {{end}}
{{end}}
