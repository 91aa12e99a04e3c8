{{template "header" "Enter your code"}}
    <section>
      <p>We sent a 6-digit code to <strong>{{.Email}}</strong>. It works for 10 minutes. Entering it deletes your account for good.</p>
      <form method="post" action="/delete-account/confirm">
        <input type="hidden" name="email" value="{{.Email}}">
        <label for="code">Code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="40" required autofocus
          {{if .ErrorMessage}}aria-invalid="true" aria-describedby="error"{{end}}>
        {{template "error" .}}
        <button class="danger">Delete my account</button>
        <button class="secondary" formaction="/delete-account" formnovalidate>Send a new code</button>
      </form>
    </section>
{{template "footer" .}}
