{{template "header" "Checkout"}}
<div class="card">
  {{template "plan" .Price}}
  <small>Billed to {{.Email}}. Renews monthly until you cancel. No money changes hands here.</small>
</div>
<form method="post">
  <button class="primary" name="action" value="pay">Pay and subscribe</button>
  <a class="plain" href="{{.CancelURL}}">Cancel</a>
</form>
<form class="simulation" method="post">
  <small>See how the app waits when the payment is confirmed a few seconds after you return.</small>
  <button name="action" value="pay-late">Pay with a late confirmation</button>
</form>
{{template "footer"}}
