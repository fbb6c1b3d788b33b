{{define "content"}}
  <form method="post" class="card stack narrow" novalidate>
    {{template "original" .Form}}
    {{template "input" dict "Form" .Form "Name" "name" "Label" (t "web.field.name")}}
    {{template "input" dict "Form" .Form "Name" "coordinates" "Label" (t "web.field.coordinates") "Hint" (t "web.venues.coordinatesHint")}}
    <div class="actions">
      <button type="button" class="button info" data-locate="coordinates" data-searching="{{t "web.venues.locating"}}"
        data-found="{{t "web.venues.located" "Accuracy" "{accuracy}"}}" data-failed="{{t "web.venues.locateFailed"}}">
        {{template "icon" "locate"}}{{t "web.venues.locate"}}
      </button>
      <p class="hint" id="location-status" role="status"></p>
    </div>
    {{template "input" dict "Form" .Form "Name" "geofenceRadiusM" "Label" (t "web.field.geofenceRadiusM") "InputMode" "numeric" "Hint" (t "web.venues.radiusHint")}}
    {{template "choices" dict "Form" .Form "Name" "status" "Label" (t "web.field.status") "Type" "radio" "Options" .Data "Hint" (t "web.venues.statusHint")}}
    <div class="actions"><button class="button primary">{{t "web.common.save"}}</button></div>
  </form>
{{end}}
