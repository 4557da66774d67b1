.desk {
  color-scheme: light dark;
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#ebe8f7, #090818);
  color: light-dark(#58567c, #b4b2d4);
  font:
    14px/20px Figtree-Regular,
    sans-serif;

  aside {
    display: grid;
    gap: 12px;
    width: 320px;
    max-height: 100%;
    overflow-y: auto;
  }
  section {
    display: grid;
    gap: 12px;
    padding: 16px 20px;
    border-radius: 24px;
    background: light-dark(#fff, #1b1938);
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1,
  h2,
  b,
  code {
    display: block;
    color: light-dark(#1d1a49, #f3f2fc);
  }
  h1 {
    font: 24px/30px Figtree-Bold;
  }
  h2,
  b {
    font: 16px/21px Figtree-SemiBold;
  }
  code {
    font-size: 12.5px;
    text-align: end;
    user-select: all;
  }
  a,
  button {
    color: light-dark(#0f68b8, #86c2fa);
    font: 14px Figtree-SemiBold;
  }
  button {
    padding: 9px 12px;
    border: 0;
    border-radius: 20px;
    background: light-dark(#e4f1fd, #1c3059);
    cursor: pointer;
  }
  button[aria-pressed='true'] {
    background: #1f74c4;
    color: #fff;
  }
  .row {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  .row > span {
    flex: 1;
  }
}

.phone {
  position: relative;
  flex: none;
  height: min(844px, 100% - 44px);
  overflow: hidden;
  border: 10px solid #1d1a49;
  border-radius: 52px;
  box-shadow: 0 24px 60px #1d1a4940;

  iframe {
    display: block;
    height: 100%;
    border: 0;
    color-scheme: normal;
  }
  &::before,
  &::after {
    content: '';
    position: absolute;
    left: calc(50% - 55px);
    width: 110px;
    border-radius: 16px;
    pointer-events: none;
  }
  &::before {
    top: 10px;
    height: 28px;
    background: #1d1a49;
  }
  &::after {
    bottom: 8px;
    height: 5px;
    background: #8684a8;
  }
}
