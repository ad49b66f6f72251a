<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Dental Shifts</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f4f7f7, #0d1615);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid light-dark(#0b6e66, #5fd0c3);
        outline-offset: 2px;
      }
      /* A field draws its own focus ring, around the input and its button. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      /* With display: none, a covered list measures as empty, mounts every row and loses its scroll position. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Dental Shifts needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
