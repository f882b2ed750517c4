<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Receipt scanner</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./main.ts"></script>
  </head>
</html>
