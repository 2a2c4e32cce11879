<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Rollbook</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/generated/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="stylesheet" href="/generated/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      textarea {
        field-sizing: content;
        max-height: 60vh;
      }
      :focus-visible {
        outline-width: 2px;
        outline-style: solid;
      }
    </style>
  </head>
  <body>
    <noscript>Rollbook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
