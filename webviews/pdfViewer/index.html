<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:" />
    <title>PDF</title>
    <style>
      html {
        scrollbar-width: none;
      }

      body {
        margin: 12px;
      }

      .page {
        position: relative;
        margin-bottom: 12px;
        background: #fff;
        box-shadow: 0 1px 6px #0f172a33;
      }

      canvas {
        position: absolute;
        width: 100%;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <main></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
