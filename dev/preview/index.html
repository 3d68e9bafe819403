<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Footround</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="outside" aria-label="Outside the app" hidden></aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
