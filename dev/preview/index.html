<!doctype html>
<html lang="ro">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Răboj</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="preload" href="/icons.ttf" as="font" crossorigin />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/icons.ttf');
      }
      html {
        height: 100%;
        background: light-dark(#e2e8ea, #030712);
      }
      body {
        height: 100%;
        margin: 0 auto;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      @media (min-width: 600px) {
        /* The transform keeps sheets, which are fixed, inside the phone's column. */
        body {
          width: 390px;
          transform: translateZ(0);
          box-shadow: 0 0 32px rgb(0 0 0 / 20%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/main.js"></script>
  </body>
</html>
