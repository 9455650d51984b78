<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- Offline, Firestore tests the network by loading an image from google.com. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="img-src 'self' data: blob:"
    />
    <title>Pipit preview</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/styles/index.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="wide-layout">
      <div class="wide-layout">
        <div class="phone-frame">
          <iframe title="Phone" src="/" allow="autoplay"></iframe>
        </div>
        <div id="panel"></div>
      </div>
    </template>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
