{{template "header" "Your account is deleted"}}
    <section>
      <p>You are signed out on every phone, and your listings are off the map. The rest of your data will be erased within 30 days.</p>
      <p>You can now uninstall the app. Thank you for using Thikana.</p>
    </section>
{{template "footer" .}}
