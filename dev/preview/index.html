<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Pinard preview</title>
    <style>
      body {
        margin: 0;
        background: #c8d4d2;
        font: 14px system-ui;
      }
      form {
        display: flex;
        gap: 24px;
        padding: 10px 16px;
        background: #0d1717;
        color: #e6efee;
      }
      iframe {
        display: block;
        height: calc(100vh - 76px);
        margin: 16px auto;
        border: 0;
        border-radius: 16px;
      }
    </style>
  </head>
  <body>
    <form>
      <strong>Pinard preview</strong>
      <label
        >Network
        <select id="network"></select
      ></label>
      <label
        >Window width
        <select id="width"></select
      ></label>
    </form>
    <iframe title="Pinard" src="./app.html"></iframe>
    <script type="module" src="./toolbar.ts"></script>
  </body>
</html>
