{{template "header" "Change your plan"}}
<div class="card">
  {{template "plan" .OtherPrice}}
  <small>Replaces {{.Subscription.Price.Name}} today. Your billing date stays {{.Subscription.PeriodEnd.Format "January 2"}}.</small>
</div>
<form method="post">
  <button class="primary" name="action" value="switch">Confirm change</button>
  <a class="plain" href="{{.ReturnURL}}">Cancel</a>
</form>
{{template "footer"}}
