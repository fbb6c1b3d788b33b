{{define "content"}}
  <form method="post" class="card stack narrow" novalidate>
    {{template "original" .Form}}
    <div class="field-row">
      {{template "input" dict "Form" .Form "Name" "start" "Label" (t "web.field.start") "Type" "time"}}
      {{template "input" dict "Form" .Form "Name" "end" "Label" (t "web.field.end") "Type" "time"}}
    </div>
    <p class="hint">{{t "web.templates.hint"}}</p>
    <div class="actions"><button class="button primary">{{t "web.common.save"}}</button></div>
  </form>
{{end}}
