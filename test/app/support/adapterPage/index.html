<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Adapter contracts</title>
  </head>
  <body>
    <main></main>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
