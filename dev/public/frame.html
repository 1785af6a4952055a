<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Photo Calendar</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/device-panel.css" />
    <style>
      body {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 32px;
        height: 100vh;
        margin: 0;
        color-scheme: light dark;
        background: light-dark(#dfddd5, #060807);
      }
      iframe,
      #device-panel {
        height: min(844px, 100vh - 40px);
      }
      iframe {
        flex: none;
        width: 390px;
        border: 8px solid #2c3432;
        border-radius: 36px;
      }
      #device-panel {
        width: 400px;
        border-radius: 16px;
      }
    </style>
  </head>
  <body>
    <iframe src="/" title="Photo Calendar" allow="clipboard-read"></iframe>
    <aside id="device-panel" aria-label="Simulated device"></aside>
  </body>
</html>
