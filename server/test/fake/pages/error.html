{{template "header" "This page is no longer valid"}}
<div class="card"><p>{{.}}</p><small>Go back to Thumbstamp and start again.</small></div>
{{template "footer"}}
