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
        margin: 0;
        overflow: hidden;
        /* Seen until the app covers it. */
        background: #f3f6fa url('/icon.svg') center / 72px no-repeat;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #loading {
        position: absolute;
        inset: calc(50% + 52px) calc(50% - 36px) auto;
        height: 2px;
        background: #6b8299;
        transform-origin: left;
      }
      @keyframes fill {
        from {
          transform: scaleX(0);
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        #loading {
          animation: fill 12s cubic-bezier(0.1, 0.7, 0.2, 1);
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #0d1116;
        }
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
    <div id="root"><div id="loading" role="progressbar" aria-label="Loading"></div></div>
  </body>
</html>
