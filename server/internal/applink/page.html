<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url={{.}}">
<link rel="icon" href="data:,">
<title>Back to Thumbstamp</title>
<style>
  body { display: grid; place-content: center; gap: 16px; min-height: 90vh; margin: 0 20px; text-align: center;
    color: #26221d; font: 16px/1.5 system-ui, sans-serif;
    background: #f1eadb radial-gradient(#dcd2bb 1px, transparent 1px) 0 0 / 16px 16px; }
  h1, p { margin: 0; }
  a { padding: 14px 24px; border-radius: 14px; background: #b53d1a; color: #fffcf5; font-weight: 700; text-decoration: none; }
</style>
</head>
<body>
<h1>Back to the app</h1>
<p>You can close this page once Thumbstamp is open.</p>
<a href="{{.}}">Open Thumbstamp</a>
</body>
</html>
