<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:" />
    <title>Picture</title>
    <style>
      img {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        object-fit: scale-down;
      }
    </style>
  </head>
  <body>
    <main><img alt="Attached picture" /></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
