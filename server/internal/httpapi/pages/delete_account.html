{{template "header" "Delete your account"}}
    <section>
      <h2>What happens</h2>
      <ul>
        <li>You are signed out, and your listings leave the map at once.</li>
        <li>Your listings, photos, favourites, saved searches and messages are erased within 30 days.</li>
        <li><strong>This cannot be undone,</strong> and the same e-mail address cannot sign in again.</li>
      </ul>
    </section>
    <section>
      <p>We will e-mail you a code to check that the account is yours.</p>
      <form method="post" action="/delete-account">
        <label for="email">E-mail address</label>
        <input id="email" name="email" value="{{.Email}}" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false"
          maxlength="320" required {{if .ErrorMessage}}aria-invalid="true" aria-describedby="error" autofocus{{end}}>
        {{template "error" .}}
        <button>Send code</button>
      </form>
    </section>
{{template "footer" .}}
