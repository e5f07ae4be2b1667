{{template "header" "Your subscription"}}
{{with .Subscription}}
<div class="card">
  {{template "plan" .Price}}
  {{if eq .Status "past_due"}}<p class="warning">Your last payment failed.</p>
  {{else}}<small>{{if .CancelsAtPeriodEnd}}Ends{{else}}Renews{{end}} on {{.PeriodEnd.Format "January 2, 2006"}}.</small>{{end}}
</div>
<form method="post">
  {{if eq .Status "past_due"}}<button class="primary" name="action" value="pay-invoice">Pay now</button>
  {{else}}<button name="action" value="switch">Switch to {{$.OtherPrice.Name}}</button>{{end}}
  {{if .CancelsAtPeriodEnd}}<button name="action" value="resume">Keep subscription</button>
  {{else}}<button name="action" value="cancel">Cancel subscription</button>{{end}}
</form>
{{if eq .Status "active"}}
<form class="simulation" method="post">
  <small>Skip ahead to the next billing date.</small>
  <button name="action" value="end-period">End this period</button>
  {{if not .CancelsAtPeriodEnd}}<button name="action" value="fail-renewal">Fail the renewal</button>{{end}}
</form>
{{end}}
{{else}}
<div class="card"><h2>No subscription</h2><small>You are on the free Starter plan.</small></div>
{{end}}
<a class="plain" href="{{.ReturnURL}}">Return to Thumbstamp</a>
{{template "footer"}}
