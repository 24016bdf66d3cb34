<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <!-- The address holds the open project's id, which a request for an ad would otherwise carry. -->
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(white, black);
      }
      #root {
        display: flex;
        height: 100dvh;
      }
    </style>
  </head>
  <body>
    <noscript>Photo Organizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
