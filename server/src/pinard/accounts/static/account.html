<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Your Pinard account</title>
    <link rel="icon" href="static/logo.svg" />
    <link rel="stylesheet" href="static/account.css" />
    <script type="module" src="static/account.js"></script>
  </head>
  <body>
    <header><img src="static/logo.svg" alt="" width="48" height="48" />Pinard</header>
    <main>
      <h1 id="title" tabindex="-1">Checking your link…</h1>
      <p id="message"></p>
      <noscript><p>This page needs JavaScript.</p></noscript>
      <form id="form" novalidate hidden>
        <label for="email">Email</label>
        <input id="email" type="email" autocomplete="username" readonly />
        <div id="password-fields">
          <label for="password">New password</label>
          <input id="password" type="password" autocomplete="new-password" aria-describedby="hint" />
          <small id="hint">At least 10 characters. A few unrelated words work well.</small>
          <label for="repetition">Repeat new password</label>
          <input id="repetition" type="password" autocomplete="new-password" />
        </div>
        <p id="problem" role="alert" hidden></p>
        <button id="submit"></button>
      </form>
      <dl id="sign-in-details" hidden>
        <dt>Server address</dt>
        <dd id="server-url"></dd>
        <dt>Email</dt>
        <dd id="sign-in-email"></dd>
      </dl>
      <button id="retry" type="button" hidden>Retry</button>
    </main>
  </body>
</html>
