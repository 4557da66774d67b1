@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-Medium;
  src: url('../../assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* Yoga's defaults, which react-native-web applies to views but not to text, inputs or SVG. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

:where(svg) {
  position: relative;
  flex-shrink: 0;
}

:where(input, textarea):where([dir='auto']) {
  outline: none;
}

/* The safe area is measured on an element padded with env(safe-area-inset-*), which is 0 on a desktop. */
.notch > [style*='safe-area-inset'] {
  padding: 47px 0 24px !important;
}
