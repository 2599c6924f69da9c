<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>Client portal</title>
  </head>
  <body>
    <noscript>Turn on JavaScript to use the client portal.</noscript>
    <div id="root"><p class="loading" role="status">Loading…</p></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
