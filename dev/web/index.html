<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="/icon.svg" type="image/svg+xml" />
  <title>Stopfolio</title>
  <div id="root"></div>
  <script type="module" src="/main.tsx"></script>
</html>
