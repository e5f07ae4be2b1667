{{template "header" "Signing in…"}}
<form method="post" action="{{.Action}}">
  {{range $name, $values := .Fields}}<input type="hidden" name="{{$name}}" value="{{index $values 0}}">
  {{end}}
</form>
<script>document.forms[0].submit();</script>
{{template "footer"}}
