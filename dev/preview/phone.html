<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Fieldtally</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #d9dde3;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #15181d;
        border-radius: 28px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Fieldtally at the size of a phone"></iframe>
  </body>
</html>
