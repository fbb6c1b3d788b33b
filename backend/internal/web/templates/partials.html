{{define "icon"}}<svg class="icon" aria-hidden="true"><use href="{{staticURL "icons.svg"}}#{{.}}"/></svg>{{end}}

{{define "brand"}}<div class="brand"><img src="{{staticURL "logo.svg"}}" alt="">Tapshift</div>{{end}}

{{define "messages"}}
  {{with .Notice}}<p class="alert success" role="status">{{template "icon" "checkmark-circle"}}{{.}}</p>{{end}}
  {{with .Form.Message}}<p class="alert danger" role="alert">{{template "icon" "alert-circle"}}{{.}}</p>{{end}}
{{end}}
