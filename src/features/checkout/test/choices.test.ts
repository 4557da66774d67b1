import {HOUR_MS} from '@patli/domain';
import {readCardFormMessage} from '../cardFormMessage';
import {checkPayment} from '../paymentChoice';
import {slotOffers} from '../slotOffers';

const cash = changeFor => checkPayment({method: 'cash_on_delivery', changeFor}, 20_000);

test.each([
  [' ', null],
  ['200', 20_000],
  ['$1,000', 100_000],
  ['250,50', 25_050],
])('"%s" is change for %s cents', (typed, changeForCents) => {
  expect(cash(typed)).toEqual({changeForCents});
});

test.each(['199.99', '0', '1.000', 'mil', '-500', '999999999'])(
  'change for "%s" is refused',
  typed => {
    expect(cash(typed)).toEqual({changeForCents: null, error: expect.any(String)});
  },
);

test('an amount typed for cash does not follow the shopper to another method', () => {
  expect(checkPayment({method: 'card_on_delivery', changeFor: '5'}, 20_000)).toEqual({
    changeForCents: null,
  });
});

test("slots out of reach go, and the shopper's own hold does not fill one", () => {
  const now = Date.parse('2027-01-08T04:00:00.000Z');
  const slot = (id, hours, booked) => ({
    id,
    start: new Date(now + hours * HOUR_MS).toISOString(),
    capacity: 1,
    booked,
  });
  const page = {
    items: [slot('soon', 0.5, 0), slot('held', 1, 1), slot('shrunk', 2, 3)],
    hold: {slotId: 'held'},
  };
  expect(slotOffers(page, now, 'America/Mexico_City')).toMatchObject([
    {id: 'held', date: '2027-01-07', placesLeft: 1},
    {id: 'shrunk', date: '2027-01-08', placesLeft: 0},
  ]);
});

test.each(['ready', 'null', '{"type":"resize"}', '{"type":"token"}'])(
  'the card form message %s is ignored',
  text => {
    expect(readCardFormMessage(text)).toBeNull();
  },
);
