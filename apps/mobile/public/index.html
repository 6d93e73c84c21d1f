<!doctype html>
<html lang="es-MX">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: #f6f3f0; }
      #root { display: flex; }
      @media (prefers-color-scheme: dark) { body { background: #141210; } }
    </style>
  </head>
  <body>
    <noscript>Activa JavaScript para comprar. Turn on JavaScript to shop.</noscript>
    <div id="root"></div>
  </body>
</html>
