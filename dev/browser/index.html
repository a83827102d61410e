<!doctype html>
<html lang="ms">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Serambi</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main>
      <div id="phone"></div>
      <p id="mark" hidden>data contoh · sample data</p>
    </main>
    <aside id="panel" lang="en"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
