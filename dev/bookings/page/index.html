<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Booking readers</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./main.ts"></script>
  </head>
</html>
