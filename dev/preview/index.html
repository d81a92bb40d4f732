<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- Also stops a redirect from leaving this machine. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="frame-src localhost:* 127.0.0.1:*; connect-src 'self' localhost:* 127.0.0.1:*"
    />
    <title>Postbell preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/index.css" />
  </head>
  <body>
    <main id="screen">
      <div id="app"></div>
      <div id="system-ui"></div>
    </main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./index.js"></script>
  </body>
</html>
