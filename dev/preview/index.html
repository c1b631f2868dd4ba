<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Sightglass</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline-color: #2563eb;
      }
      textarea[aria-label='Question'] {
        outline: none;
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
