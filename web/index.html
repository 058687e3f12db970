<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#17603F" />
    <meta
      name="description"
      content="A shared court board, fair queue and session finder for racket clubs" />
    <title>Pegboard</title>
    <link rel="icon" href="../src/assets/logo.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Pegboard needs JavaScript.</noscript>
  </body>
</html>
