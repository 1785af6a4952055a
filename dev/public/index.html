<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Photo Calendar</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/device-panel.css" />
    <script>
      // A frame gives the app the viewport of a phone, which its dialogs and pickers measure.
      if (window === window.top && window.innerWidth >= 860) window.location.replace('/frame.html');
      document.documentElement.classList.toggle('framed', window !== window.top);
    </script>
    <style>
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
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside aria-label="Simulated device">
      <button id="device-panel-toggle" popovertarget="device-panel" aria-label="Device panel"></button>
      <div id="device-panel" popover></div>
    </aside>
  </body>
</html>
