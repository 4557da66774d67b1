import type {Language} from '@patli/domain';

const TEST_CARDS = [
  {token: 'tok_approved', number: '4242 4242 4242 4242'},
  {token: 'tok_refused', number: '4000 0000 0000 0002'},
  {token: 'tok_lost_reply', number: '4000 0000 0000 0119'},
] as const;

const TEXTS = {
  es: {
    title: 'Pago con tarjeta',
    total: 'Total a pagar',
    number: 'Número de tarjeta',
    expiry: 'Vencimiento',
    expiryHint: 'MM/AA',
    code: 'CVV',
    pay: 'Pagar',
    cancel: 'Cancelar',
    testCards: 'Tarjetas de prueba · no se cobra nada',
    unknownCard: 'Usa una de las tarjetas de prueba.',
    tok_approved: 'Aprobada',
    tok_refused: 'Rechazada',
    tok_lost_reply: 'Respuesta perdida',
  },
  en: {
    title: 'Card payment',
    total: 'Total to pay',
    number: 'Card number',
    expiry: 'Expiry',
    expiryHint: 'MM/YY',
    code: 'CVV',
    pay: 'Pay',
    cancel: 'Cancel',
    testCards: 'Test cards · nothing is charged',
    unknownCard: 'Use one of the test cards.',
    tok_approved: 'Approved',
    tok_refused: 'Refused',
    tok_lost_reply: 'Lost reply',
  },
};

export const cardFormPage = (language: Language, amount: string): string => {
  const text = TEXTS[language];
  const testCards = TEST_CARDS.map(
    ({token, number}) => `
      <button type="button" class="test-card" data-token="${token}" data-number="${number}">
        <b>${text[token]}</b><span>•••• ${number.slice(-4)}</span>
      </button>`,
  );
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${text.title}</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="cardForm.css">
    <script src="cardForm.js"></script>
  </head>
  <body>
    <form>
      <div class="total"><span>${text.total}</span><strong>${amount}</strong></div>
      <label>${text.number}
        <input name="number" inputmode="numeric" autocomplete="off" required
          placeholder="0000 0000 0000 0000" aria-describedby="unknown-card">
      </label>
      <p id="unknown-card" role="alert" hidden>${text.unknownCard}</p>
      <div class="pair">
        <label>${text.expiry}
          <input name="expiry" inputmode="numeric" autocomplete="off" required
            placeholder="${text.expiryHint}" pattern="(0[1-9]|1[0-2])/[0-9]{2}">
        </label>
        <label>${text.code}
          <input name="code" inputmode="numeric" autocomplete="off" required
            placeholder="123" pattern="[0-9]{3,4}" maxlength="4">
        </label>
      </div>
      <button class="pay">${text.pay} ${amount}</button>
      <fieldset><legend>${text.testCards}</legend>${testCards.join('')}</fieldset>
      <button type="button" class="cancel">${text.cancel}</button>
    </form>
  </body>
</html>`;
};
