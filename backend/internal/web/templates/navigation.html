{{define "navigationItem"}}
  <li><a class="navigation-item" href="/admin/{{.Path}}"{{if eq .Path .Section}} aria-current="page"{{end}}>{{template "icon" .Icon}}{{t .Key}}</a></li>
{{end}}

{{define "navigation"}}
  <header class="top-bar">
    {{template "brand"}}
    <button class="icon-button" popovertarget="sidebar" aria-label="{{t "web.nav.menu"}}">{{template "icon" "menu"}}</button>
  </header>
  <nav class="sidebar" id="sidebar" popover aria-label="{{t "web.nav.menu"}}">
    <a class="skip-link button primary" href="#main">{{t "web.nav.skip"}}</a>
    {{template "brand"}}
    <ul>
      {{template "navigationItem" dict "Section" .Section "Path" "people" "Icon" "people" "Key" "web.nav.people"}}
      {{if .Actor.IsOwner}}
        {{template "navigationItem" dict "Section" .Section "Path" "venues" "Icon" "location" "Key" "web.nav.venues"}}
        {{template "navigationItem" dict "Section" .Section "Path" "positions" "Icon" "ribbon" "Key" "web.nav.positions"}}
        {{template "navigationItem" dict "Section" .Section "Path" "shift-templates" "Icon" "time" "Key" "web.nav.shiftTemplates"}}
      {{end}}
      {{template "navigationItem" dict "Section" .Section "Path" "payroll" "Icon" "cash" "Key" "web.nav.payroll"}}
      {{if .Actor.IsOwner}}
        {{template "navigationItem" dict "Section" .Section "Path" "organization" "Icon" "business" "Key" "web.nav.organization"}}
        {{template "navigationItem" dict "Section" .Section "Path" "audit-log" "Icon" "list" "Key" "web.nav.auditLog"}}
        {{template "navigationItem" dict "Section" .Section "Path" "start" "Icon" "rocket" "Key" "web.nav.start"}}
      {{end}}
    </ul>
    <div class="account">
      <a class="navigation-item identity" href="/admin/account"{{if eq .Section "account"}} aria-current="page"{{end}}>
        <span class="avatar {{.GetAvatarTone .Actor.UserID}}" aria-hidden="true">{{.FormatInitials .Actor.DisplayName}}</span>
        <div>{{.Actor.DisplayName}}<p class="hint">{{.Profile.Organization.Name}}</p></div>
      </a>
      <form method="post" action="/admin/sign-out">
        <button class="navigation-item">{{template "icon" "log-out"}}{{t "web.nav.signOut"}}</button>
      </form>
    </div>
  </nav>
{{end}}
