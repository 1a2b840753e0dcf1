@font-face {
  font-family: Figtree-Regular;
  src: url('../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../assets/fonts/Fraunces-SemiBold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #8c8075;
}

#root {
  display: flex;
  max-width: 480px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}
