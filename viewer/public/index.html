<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="description" content="Follow a boat trip live. No account needed." />
    <title>Live trip · Sternlight</title>
    <link rel="icon" href="../assets/viewer/favicon.svg" />
    <link rel="stylesheet" href="../assets/viewer/main.css" />
    <script type="module" src="../assets/viewer/main.js"></script>
  </head>
  <body>
    <noscript>Turn on JavaScript to follow this trip.</noscript>
    <div id="root"></div>
  </body>
</html>
