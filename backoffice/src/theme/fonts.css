@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('../../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 500;
  font-display: swap;
  src: url('../../../assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('../../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('../../../assets/fonts/Figtree-Bold.ttf');
}
