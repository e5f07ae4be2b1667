{{define "header"}}<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>{{.}}</title>
<style>
  * { box-sizing: border-box; margin: 0; }
  body { padding: 32px 20px; color: #26221d; font: 16px/1.5 'Noto Sans', system-ui, sans-serif;
    background: #f1eadb radial-gradient(#dcd2bb 1px, transparent 1px) 0 0 / 16px 16px; }
  main, form, .card { display: grid; gap: 12px; grid-template-columns: minmax(0, 1fr); }
  main { max-width: 400px; margin: auto; gap: 20px; }
  h1 { font-size: 28px; line-height: 1.25; }
  h2 { font-size: 19px; }
  .badge { justify-self: start; padding: 4px 12px; border-radius: 14px; background: #fbeba0; font-size: 12px; font-weight: 700; }
  .card { padding: 20px; border: 1px solid #d3c8af; border-radius: 16px; background: #fffcf5; }
  .row { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; }
  .price { font-size: 28px; font-weight: 700; white-space: nowrap; }
  small { color: #655d4f; font-size: 14px; font-weight: 400; overflow-wrap: anywhere; }
  .warning { color: #8f5a0a; font-weight: 600; }
  .simulation { padding: 16px; border: 1px dashed #b9ad92; border-radius: 16px; }
  button, a, input[type='email'] { min-height: 52px; padding: 8px 16px; border: 1px solid #b9ad92; border-radius: 14px;
    background: #fffcf5; color: inherit; font: inherit; }
  button, a { display: grid; place-items: center; font-weight: 700; text-decoration: none; cursor: pointer; }
  button:active, a:active { transform: scale(0.98); }
  .primary { border-color: #b53d1a; background: #b53d1a; color: #fffcf5; }
  .plain { border: 0; background: none; color: #b53d1a; }
  label { display: flex; align-items: center; gap: 12px; font-weight: 600; }
  input[type='checkbox'] { width: 22px; height: 44px; accent-color: #b53d1a; }
</style>
</head>
<body>
<main>
<p class="badge">Simulated for development</p>
<h1>{{.}}</h1>
{{end}}

{{define "footer"}}</main>
</body>
</html>
{{end}}

{{define "plan"}}<div class="row">
  <h2>{{.Name}}</h2>
  <p class="price">${{.Dollars}}<small> / month</small></p>
</div>
{{end}}
