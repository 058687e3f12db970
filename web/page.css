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
