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
      <svg viewBox="0 0 100 100" width="28" height="28" aria-hidden="true">
        <path fill="currentColor" fill-rule="evenodd" d="M47 5.5a4.6 4.6 0 0 1 6 0L67 17v-4.5a2 2 0 0 1 2-2h6a2 2 0 0 1 2 2V25l15 12.5c2 1.7 .9 4.5-1.7 4.5H81v9c0 19-17 33-28 44.5a4.2 4.2 0 0 1-6 0C36 84 19 70 19 51v-9H9.7C7.1 42 6 39.2 8 37.5zM38 49a12 12 0 1 0 24 0a12 12 0 1 0-24 0z"/>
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
