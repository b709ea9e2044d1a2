<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f3f2f6, #151515);
      }
      #root {
        display: flex;
        max-width: 520px;
        margin: 0 auto;
      }
      /* A field that takes the focus brings its error into view with it. */
      input,
      textarea {
        scroll-margin-bottom: 48px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
