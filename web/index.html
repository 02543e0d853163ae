<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/favicon.svg" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Inter-Regular.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Inter-SemiBold.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../src/assets/fonts/Inter-Bold.ttf" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf" />
    <title>Lotwise</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.jsx"></script>
  </body>
</html>
