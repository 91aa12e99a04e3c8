{{template "header" "Terms of use"}}
    <section>
      <h2>What Thikana is</h2>
      <p>Thikana shows homes for rent and lets renters and owners talk directly. By using it you agree to these terms. You must be 18 or older.</p>
      <p>We are not a broker, and we are not part of any rental agreement. Owners write their own listings, and we do not inspect homes or check who owns them. Thikana takes no payments.</p>
    </section>
    <section>
      <h2>Stay safe</h2>
      <ul>
        <li><strong>Never pay before you visit</strong> the home and meet its owner.</li>
        <li><strong>Never scan a QR code to receive money.</strong> Scanning a code only sends money.</li>
        <li>Never share your sign-in code. We will not ask for it.</li>
      </ul>
    </section>
    <section>
      <h2>If you post a home</h2>
      <ul>
        <li>Post only a home that you own or have the right to let.</li>
        <li>Give the true rent, deposit and location, and use photos of that home that you have the right to use.</li>
        <li>Pause or delete the listing once the home is let. A listing expires after 30 days on the map, and you can renew it.</li>
        <li>Your text and photos stay yours. You allow us to store them and show them on Thikana.</li>
      </ul>
    </section>
    <section>
      <h2>What is not allowed</h2>
      <ul>
        <li>Fake listings, or asking for money before a visit.</li>
        <li>Abuse, threats, spam, or obscene or unlawful content.</li>
        <li>Refusing someone because of their religion or caste.</li>
        <li>Pretending to be someone else, or collecting other people’s phone numbers.</li>
      </ul>
    </section>
    <section>
      <h2>Reports, blocks and removals</h2>
      <p>You can report any listing from its page, and block a person from your conversation with them.</p>
      <p>We may remove a listing or suspend an account that breaks these terms. When we do, we e-mail you the reason. If you think that we made a mistake, or you have a complaint, contact {{.OperatorContact}}.</p>
    </section>
    <section>
      <h2>Limits</h2>
      <p>Maps, distances and rent comparisons are a guide, and can be wrong. Check what matters to you before you agree to anything. As far as the law allows, we are not responsible for what users post, say or agree. Indian law governs these terms.</p>
      <p>You can <a href="/delete-account">delete your account</a> at any time. The <a href="/privacy">privacy page</a> says what we store.</p>
    </section>
{{template "footer" .}}
