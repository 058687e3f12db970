@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

@font-face {
  font-family: 'Jersey10-Regular';
  src: url('../src/assets/fonts/Jersey10-Regular.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* A pull at the top of the board must not reload it. */
body {
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* The splash, until the app's first render. */
#root:empty {
  background: #17603f url('../src/assets/logo.png') center / 128px no-repeat;
}
