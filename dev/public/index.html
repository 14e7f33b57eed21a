<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
      }
      #root {
        position: fixed;
        inset: 0;
        display: flex;
      }
      /*
       * In a browser, `useSafeAreaFrame` measures the html element, so that element has the size
       * of the app's frame. The values match MIN_WIDE_WINDOW and PHONE_SIZE in SimulatorLayout.
       */
      @media (min-width: 840px) and (min-height: 560px) {
        html {
          width: 390px;
          max-height: 844px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
