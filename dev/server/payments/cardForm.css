@font-face {
  font-family: Figtree;
  font-display: swap;
  src: url('Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600 700;
  font-display: swap;
  src: url('Figtree-Bold.ttf');
}
* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
}
body {
  background: #fff;
  color: #1b1648;
  font:
    16px/1.35 Figtree,
    sans-serif;
}
form {
  display: grid;
  gap: 14px;
  max-width: 440px;
  margin: auto;
  padding: 16px;
}
.total {
  display: grid;
  padding: 18px 20px;
  border-radius: 20px;
  background: linear-gradient(120deg, #1b1648, #4b2a9c);
  color: #fff;
  font-size: 14px;
}
.total strong {
  font-size: 28px;
  font-weight: 700;
}
label {
  display: grid;
  gap: 6px;
  font-size: 14px;
  font-weight: 600;
}
input {
  width: 100%;
  height: 50px;
  padding: 0 16px;
  border: 1px solid #8d89ab;
  border-radius: 14px;
  color: inherit;
  font-size: 16px;
  font-weight: 400;
}
:focus-visible {
  outline: 2px solid #1f74c4;
  outline-offset: 1px;
}
.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
[role='alert'] {
  color: #b3261e;
  font-size: 14px;
}
button {
  min-height: 48px;
  border: 0;
  border-radius: 26px;
  background: none;
  color: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.pay {
  min-height: 52px;
  background: #1f74c4;
  color: #fff;
  font-weight: 700;
}
.cancel {
  color: #1768b3;
  font-weight: 600;
}
fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin-top: 6px;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
  color: #5d5985;
  font-size: 13px;
}
.test-card {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 16px;
  border-radius: 14px;
  font-size: 15px;
}
.test-card b {
  font-weight: 600;
}
[data-token='tok_approved'] {
  background: #eef7e4;
  color: #356b00;
}
[data-token='tok_refused'] {
  background: #fdecec;
  color: #b3261e;
}
[data-token='tok_lost_reply'] {
  background: #fff3df;
  color: #8a4b00;
}
