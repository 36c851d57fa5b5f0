<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Kløver</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #dde3e0;
      }

      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 24px;
        box-shadow: 0 12px 40px #0003;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Kløver"></iframe>
  </body>
</html>
