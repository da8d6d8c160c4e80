<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wingtally</title>
    <link rel="icon" href="./favicon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      #root {
        display: flex;
        flex-direction: column;
      }

      /* As on a phone, scroll bars take no width and a text field draws its own focus state. */
      * {
        scrollbar-width: none;
      }

      #root input,
      #root textarea {
        outline: none;
      }

      /* As on a phone, a covered screen keeps its layout, and so its list keeps its scroll offset. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
