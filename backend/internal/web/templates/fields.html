{{/* Each field takes a dict with Form, Name and Label, and optionally Hint. */}}

{{define "fieldState" -}}
  aria-describedby="{{.Name}}-notes"{{if index .Form.FieldErrors .Name}} aria-invalid="true"{{end}}
{{- end}}

{{define "fieldNotes"}}
  <div class="field-notes" id="{{.Name}}-notes">
    {{- with index .Form.FieldErrors .Name}}<p class="field-error">{{template "icon" "alert-circle"}}{{.}}</p>{{end}}
    {{- with .Hint}}<p class="hint">{{.}}</p>{{end -}}
  </div>
{{end}}

{{/* Takes a form that edits a record. */}}
{{define "original"}}{{with .Get "original"}}<input type="hidden" name="original" value="{{.}}">{{end}}{{end}}

{{/* Also takes Type, InputMode, Autocomplete, List, Placeholder, IsOptional and IsReadOnly. */}}
{{define "input"}}
  <div class="field">
    <label for="{{.Name}}">{{.Label}}{{if .IsOptional}} <span class="hint">{{t "web.common.optional"}}</span>{{end}}</label>
    <input id="{{.Name}}" name="{{.Name}}" type="{{or .Type "text"}}" value="{{.Form.Get .Name}}"
      autocomplete="{{or .Autocomplete "off"}}" {{template "fieldState" .}}
      {{- with .InputMode}} inputmode="{{.}}"{{end}}
      {{- with .List}} list="{{.}}"{{end}}
      {{- with .Placeholder}} placeholder="{{.}}"{{end}}
      {{- if .IsReadOnly}} readonly{{end}}>
    {{template "fieldNotes" .}}
  </div>
{{end}}

{{/* Also takes Autocomplete. A password is never sent back to the browser. */}}
{{define "password"}}
  <div class="field">
    <label for="{{.Name}}">{{.Label}}</label>
    <div class="password">
      <input id="{{.Name}}" name="{{.Name}}" type="password" autocomplete="{{.Autocomplete}}" {{template "fieldState" .}}>
      <button type="button" class="icon-button" data-reveal="{{.Name}}" aria-pressed="false" aria-label="{{t "web.password.show"}}">{{template "icon" "eye"}}</button>
    </div>
    {{template "fieldNotes" .}}
  </div>
{{end}}

{{/* Also takes Options, IsLabelHidden and EmptyLabel, the label of the option without a value. */}}
{{define "select"}}
  <div class="field">
    <label for="{{.Name}}"{{if .IsLabelHidden}} class="visually-hidden"{{end}}>{{.Label}}</label>
    <select id="{{.Name}}" name="{{.Name}}" {{template "fieldState" .}}>
      {{with .EmptyLabel}}<option value="">{{.}}</option>{{end}}
      {{range .Options}}<option value="{{.Value}}"{{if $.Form.Contains $.Name .Value}} selected{{end}}>{{.Label}}</option>{{end}}
    </select>
    {{template "fieldNotes" .}}
  </div>
{{end}}

{{/* Also takes Options and Type, which is "checkbox" or "radio". */}}
{{define "choices"}}
  <fieldset class="field">
    <legend>{{.Label}}</legend>
    {{/* The empty value submits the field also when nothing is checked. */}}
    {{if eq .Type "checkbox"}}<input type="hidden" name="{{.Name}}" value="">{{end}}
    <div class="choices">
      {{range .Options}}
        <label class="choice">
          <input type="{{$.Type}}" name="{{$.Name}}" value="{{.Value}}" {{template "fieldState" $}}{{if $.Form.Contains $.Name .Value}} checked{{end}}>
          {{.Label}}
        </label>
      {{end}}
    </div>
    {{template "fieldNotes" .}}
  </fieldset>
{{end}}
