{{define "header" -}}
<!doctype html>
<html lang="en-IN">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#071A3D">
  <title>{{.}} · Thikana</title>
  <link rel="stylesheet" href="/pages.css">
</head>
<body>
  <header>
    <p class="brand">
      <svg viewBox="0 0 24 28" width="24" height="28" aria-hidden="true">
        <path fill="currentColor" fill-rule="evenodd" d="M12 1 23 10v7.5L12 27 1 17.5V10Zm0 9.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7Z"/>
      </svg>
      Thikana
    </p>
    <h1>{{.}}</h1>
  </header>
  <main>
{{- end}}

{{define "error" -}}
  {{if .ErrorMessage}}<p class="error" id="error" role="alert">{{.ErrorMessage}}</p>{{end}}
{{- end}}

{{define "footer" -}}
  </main>
  <footer>
    <nav aria-label="Thikana pages">
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete account</a>
    </nav>
    <p>Contact us: {{.OperatorContact}}</p>
  </footer>
</body>
</html>
{{- end}}
