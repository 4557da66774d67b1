/* global document, window */
const post = message => {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json, '*');
};

const postToken = card => post({type: 'token', cardToken: card.dataset.token});

const MASKS = {
  number: digits => digits.slice(0, 16).replace(/\d{4}(?=\d)/g, '$& '),
  expiry: digits => digits.slice(0, 4).replace(/^\d{2}(?=\d)/, '$&/'),
  code: digits => digits,
};

document.addEventListener('input', ({target}) => {
  target.value = MASKS[target.name](target.value.replace(/\D/g, ''));
  document.getElementById('unknown-card').hidden = true;
});

document.addEventListener('submit', event => {
  event.preventDefault();
  const card = document.querySelector(`[data-number="${event.target.number.value}"]`);
  if (card) postToken(card);
  else document.getElementById('unknown-card').hidden = false;
});

document.addEventListener('click', ({target}) => {
  const card = target.closest('.test-card');
  if (card) postToken(card);
  if (target.closest('.cancel')) post({type: 'cancel'});
});
