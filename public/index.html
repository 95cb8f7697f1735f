<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F9F9F9" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <title>Fairlead</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll by themselves, and pull-to-refresh is the app's, not the browser's. */
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f9f9f9;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/icon-192.png') center / 96px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Fairlead needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
