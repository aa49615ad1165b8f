<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kaambahi preview</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="stylesheet" href="./panel/layout.css" />
    <link rel="stylesheet" href="./panel/cards.css" />
  </head>
  <body>
    <main class="phone">
      <iframe title="Kaambahi" src="/app.html"></iframe>
    </main>

    <aside>
      <header>
        <img src="./icon.svg" alt="" width="48" height="48" />
        <div>
          <h1>Kaambahi</h1>
          <p>
            The phone app, previewed in a browser.
            <a href="/app.html">Open without the frame</a>
          </p>
        </div>
      </header>

      <div id="panel"></div>
    </aside>
    <script type="module" src="./panel/index.js"></script>
  </body>
</html>
