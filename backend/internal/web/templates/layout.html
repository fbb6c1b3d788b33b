<!doctype html>
<html lang="{{.Locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>{{.Title}} · Tapshift</title>
  <link rel="icon" href="{{staticURL "logo.svg"}}" type="image/svg+xml">
  <link rel="stylesheet" href="{{staticURL "base.css"}}">
  <link rel="stylesheet" href="{{staticURL "layout.css"}}">
  <link rel="stylesheet" href="{{staticURL "controls.css"}}">
  <link rel="stylesheet" href="{{staticURL "content.css"}}">
  <script type="module" src="{{staticURL "admin.js"}}"></script>
</head>
{{if .Profile}}
<body class="signed-in">
  {{template "navigation" .}}
  <main class="content" id="main">
    <div class="page-header">
      <div>
        {{with .BackPath}}<a class="back-link" href="{{.}}">{{template "icon" "chevron-back"}}{{t "web.common.back"}}</a>{{end}}
        <h1>{{.Title}}</h1>
        {{block "subtitle" .}}{{end}}
      </div>
      {{block "actions" .}}{{end}}
    </div>
    {{template "messages" .}}
    {{template "content" .}}
  </main>
</body>
{{else}}
<body class="public">
  <main class="public-panel">
    {{template "brand"}}
    <div class="card stack">
      <h1>{{.Title}}</h1>
      {{template "messages" .}}
      {{template "content" .}}
    </div>
  </main>
</body>
{{end}}
</html>
