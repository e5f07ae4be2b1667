{{template "header" (printf "Sign in with %s" .Name)}}
<form method="post">
  <div class="card">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" value="{{.Email}}" required>
    <label><input name="verified" type="checkbox" checked>Email is verified</label>
    <small>Thumbstamp receives this address. Any address works here.</small>
  </div>
  <button class="primary" name="action" value="continue">Continue</button>
  <button class="plain" name="action" value="cancel" formnovalidate>Cancel</button>
</form>
{{template "footer"}}
