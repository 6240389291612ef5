<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Brimful</title>
    <!-- Inline, because the browser requests a favicon on every navigation, also while offline. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Crect x='9' y='1' width='14' height='6' rx='2' fill='%23D9A066'/%3E%3Crect x='4' y='8' width='24' height='23' rx='8' fill='%23BD346B'/%3E%3Ccircle cx='16' cy='20' r='6' fill='%23F6C254'/%3E%3C/svg%3E"
    />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
