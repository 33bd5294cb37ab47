html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #06283a;
}

/* A phone fills the screen; a desktop gets a column that is easy to read. */
#root {
  display: flex;
  max-width: 680px;
  margin: 0 auto;
  background: #3fb9f2;
}
