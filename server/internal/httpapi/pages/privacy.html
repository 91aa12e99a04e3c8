{{template "header" "Privacy"}}
    <section>
      <h2>In short</h2>
      <p>We store what Thikana needs to work. We show no advertising, use no tracking service and do not sell your data. You can browse without an account.</p>
    </section>
    <section>
      <h2>What we store</h2>
      <dl>
        <dt>Your account</dt>
        <dd>Your e-mail address, name, phone number if you give one, notification settings, the date you joined, and whether the account is suspended.</dd>
        <dt>Sign-in</dt>
        <dd>A record of each sign-in, for up to 180 days. Each code is kept in scrambled form for up to two days.</dd>
        <dt>Your listings and drafts</dt>
        <dd>Their details, map position, contact number and photos. We remove camera and location data from photos.</dd>
        <dt>Favourites and saved searches</dt>
        <dd>The homes, areas and filters that you save.</dd>
        <dt>Conversations</dt>
        <dd>Your messages, how far you have read, the status that an owner gives an enquiry, and whom you have blocked. Messages are not end-to-end encrypted.</dd>
        <dt>Views and taps</dt>
        <dd>When you open a listing or tap Call, Message or Navigate, we keep that for 30 days with a random id for your copy of the app, and with your account if you are signed in. After that only daily totals remain.</dd>
        <dt>Notifications</dt>
        <dd>That random id and your type of phone. A notification is kept until your phone shows it, or for 14 days.</dd>
        <dt>Reports</dt>
        <dd>The listings that you report, and the reason.</dd>
      </dl>
    </section>
    <section>
      <h2>What we do not store</h2>
      <p>The app uses your location only to centre the map. The map area and the place names that you search for are sent to us to find homes, and are kept only if you save the search. Your workplace or college stays on your phone.</p>
      <p>We count requests from your network address for a short time to prevent abuse. The address is not saved with your account.</p>
    </section>
    <section>
      <h2>Who sees it</h2>
      <ul>
        <li>Anyone can see an active listing, with its map position, photos and the owner’s name.</li>
        <li>Anyone who taps Call gets the listing’s contact number, unless the owner hides it.</li>
        <li>The other person in a conversation sees your name and messages.</li>
        <li>Owners see totals of views, saves and taps, but not who made them or who reported a listing.</li>
        <li>No other user sees your e-mail address or the phone number in your profile.</li>
        <li>Our e-mail provider carries your codes and notices. On Android the map is drawn by Google’s map software, which sends Google data about your device and its use of the map.</li>
      </ul>
    </section>
    <section>
      <h2>Deleting your data</h2>
      <p>A deleted listing loses its description, building name and contact number at once, and its photos after 30 days. Its rent, size and position stay, so that favourites and conversations can show which home they were about.</p>
      <p>You can delete your account from Profile in the app, or <a href="/delete-account">on this site</a>. Your listings leave the map at once, and everything above is erased within 30 days. Messages that other people sent to you stay in their inbox.</p>
      <p>Our backups can hold a copy for up to 30 days more. We keep only a scrambled form of your e-mail address, so that it cannot sign in again.</p>
    </section>
    <section>
      <h2>Questions and complaints</h2>
      <p>You can change your name and phone number in Profile. To ask for a copy of your data, or to complain, contact {{.OperatorContact}}.</p>
    </section>
{{template "footer" .}}
