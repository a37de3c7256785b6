<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sandglow</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: PlusJakartaSans-Regular;
        src: url(/fonts/PlusJakartaSans-Regular.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-SemiBold;
        src: url(/fonts/PlusJakartaSans-SemiBold.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-Bold;
        src: url(/fonts/PlusJakartaSans-Bold.ttf);
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 32px;
        height: 100dvh;
        margin: 0;
        background: #2b2825;
        color-scheme: dark;
      }
      #phone {
        display: flex;
        position: relative;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      #phone * {
        scrollbar-width: none;
      }
      ::selection {
        background: #e8b84a66;
      }
      #panel {
        display: none;
      }
      @media (min-width: 780px) {
        body {
          background: #141210;
        }
        #phone,
        #panel {
          display: flex;
          height: min(844px, 100dvh - 32px);
        }
        #phone {
          width: 390px;
          border-radius: 24px;
        }
        #panel {
          width: 320px;
        }
      }
    </style>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
