{{template "header" "Cancel your plan?"}}
<div class="card">
  {{template "plan" .Subscription.Price}}
  <small>You keep it until {{.Subscription.PeriodEnd.Format "January 2, 2006"}}.</small>
</div>
<form method="post">
  <button class="primary" name="action" value="cancel">Cancel subscription</button>
  <a class="plain" href="{{.ReturnURL}}">Return to Thumbstamp</a>
</form>
{{template "footer"}}
