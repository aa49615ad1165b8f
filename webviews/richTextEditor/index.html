<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'" />
    <title>Editor</title>
    <style>
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        /* iOS zooms in on a focused field whose text is under 16px. */
        font:
          16px/1.5 Poppins,
          sans-serif;
      }

      #editor {
        box-sizing: border-box;
        min-height: 100vh;
        padding: 12px 14px;
        outline: none;
        overflow-wrap: anywhere;
      }

      #editor.empty::before {
        content: attr(aria-placeholder);
        position: absolute;
        color: var(--placeholder);
        pointer-events: none;
      }

      #viewer {
        overflow-wrap: anywhere;
      }

      #viewer > :last-child {
        margin-bottom: 0;
      }

      #editor div,
      p,
      h2,
      ul,
      ol {
        margin: 0 0 8px;
      }

      h2 {
        font-size: 1.15em;
      }

      ul,
      ol {
        padding-left: 24px;
      }

      /* The iOS text menu offers underline, which is not saved. */
      u {
        text-decoration: none;
      }

      a {
        color: var(--link);
      }
    </style>
  </head>
  <body>
    <div id="editor" role="textbox" aria-multiline="true"></div>
    <div id="viewer" hidden></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
