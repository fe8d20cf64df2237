<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Covermend</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f5f5f5, #000000);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Stands in for the splash screen. The app covers it. */
      body::before {
        content: '';
        position: fixed;
        inset: 0;
        z-index: -1;
        background: url('/favicon.png') center / 48px no-repeat;
      }
    </style>
    <script>
      document.documentElement.style.colorScheme = localStorage.getItem(
        `color-scheme:${new URLSearchParams(location.search).get('data') ?? 'sample'}`,
      );
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
