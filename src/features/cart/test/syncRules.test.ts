import {mergeCarts} from '@patli/domain';
import fc from 'fast-check';
import {adoptLines, claimLines, editLine, nextStep, NO_LINES, settleStep} from '../syncRules';
import {quantities} from './fixtures';

const line = (productId, qty) => ({productId, qty, unitPriceCents: 100});

const createServer = (held = {}) => {
  let lines = Object.entries(held).map(([id, qty]) => line(id, qty));
  return {
    holds: () => quantities(lines),
    take: step => {
      const sent = step.lines.map(({productId, qty}) => line(productId, qty));
      if (step.kind === 'merge') lines = mergeCarts(lines, sent);
      if (step.kind === 'edit') {
        const others = lines.filter(({productId}) => productId !== sent[0].productId);
        lines = [...others, ...sent.filter(({qty}) => qty > 0)];
      }
      return lines;
    },
  };
};

/** A phone whose one request at a time is sent, delivered and answered in separate moves. */
const createPhone = server => {
  let cart = NO_LINES;
  let call = null;
  const phone = {
    holds: () => quantities(cart.lines),
    order: () => cart.lines.map(({productId}) => productId),
    next: () => nextStep(cart),
    edit: (id, qty, position) => (cart = editLine(cart, line(id, qty), position)),
    signIn: (userId = 'ana') => (cart = claimLines(cart, userId)),
    send: () => (call ??= cart.ownerId && {step: nextStep(cart)}),
    deliver: () => call && (call.reply ??= server.take(call.step)),
    answer: () => {
      if (!call?.reply) return;
      cart = adoptLines(settleStep(cart, call.step), call.reply);
      call = null;
    },
    fail: () => (call = null),
    restart: () => {
      call = null;
      cart = JSON.parse(JSON.stringify(cart));
    },
    sync: () => {
      do {
        phone.send();
        phone.deliver();
        phone.answer();
      } while (phone.next().kind !== 'read');
    },
  };
  return phone;
};

const signedInPhone = server => {
  const phone = createPhone(server);
  phone.signIn();
  phone.sync();
  return phone;
};

test('signing in merges at the larger quantity, however often the reply is lost', () => {
  const server = createServer({a: 1, b: 1, c: 5});
  const phone = createPhone(server);
  phone.edit('a', 3);
  phone.edit('c', 2);
  phone.signIn();
  for (const move of ['send', 'deliver', 'fail', 'send', 'deliver', 'restart']) phone[move]();
  phone.sync();
  expect(phone.holds()).toEqual({a: 3, b: 1, c: 5});
  expect(server.holds()).toEqual({a: 3, b: 1, c: 5});
});

test('the same account signing in again sends its edits instead of merging', () => {
  const server = createServer({a: 5, b: 1});
  const phone = signedInPhone(server);
  phone.edit('a', 2);
  phone.edit('b', 0);
  phone.signIn();
  phone.sync();
  expect(server.holds()).toEqual({a: 2});
});

test("another account gets nothing of the previous one's cart", () => {
  const phone = signedInPhone(createServer({a: 1}));
  phone.edit('b', 2);
  phone.signIn('beto');
  expect(phone.holds()).toEqual({});
  expect(phone.next().kind).toBe('read');
});

test('a line removed offline stays removed after a restart', () => {
  const server = createServer({a: 1, b: 1});
  const phone = signedInPhone(server);
  phone.edit('a', 0);
  phone.restart();
  phone.sync();
  expect(phone.holds()).toEqual({b: 1});
  expect(server.holds()).toEqual({b: 1});
});

test.each([3, 0])('a late reply does not undo a newer edit to %i', qty => {
  const server = createServer({a: 1});
  const phone = signedInPhone(server);
  phone.edit('a', 2);
  phone.send();
  phone.deliver();
  phone.edit('a', qty);
  phone.answer();
  expect(phone.holds().a ?? 0).toBe(qty);
  phone.sync();
  expect(server.holds().a ?? 0).toBe(qty);
});

test('a line removed while the merge is on its way stays removed', () => {
  const server = createServer({a: 4});
  const phone = createPhone(server);
  phone.edit('a', 1);
  phone.signIn();
  phone.send();
  phone.edit('a', 0);
  phone.sync();
  expect(server.holds()).toEqual({});
});

test('removals are sent before additions', () => {
  const phone = signedInPhone(createServer({b: 1}));
  phone.edit('a', 1);
  phone.edit('b', 0);
  expect(phone.next().lines).toEqual([{productId: 'b', qty: 0}]);
});

test('a line put back keeps its place, whatever the order on the server', () => {
  const phone = signedInPhone(createServer({a: 1, b: 1, c: 1}));
  phone.edit('b', 0);
  phone.sync();
  phone.edit('b', 1, 1);
  phone.sync();
  expect(phone.order()).toEqual(['a', 'b', 'c']);
});

test('two phones converge, and lose no edit, through failures and restarts', () => {
  const who = fc.constantFrom(0, 1);
  const edit = fc.record({
    who,
    id: fc.constantFrom(...'abcdef'),
    qty: fc.integer({min: 0, max: 4}),
  });
  const event = fc.record({
    who,
    move: fc.constantFrom('signIn', 'send', 'deliver', 'answer', 'sync', 'fail', 'restart'),
  });
  const history = fc.array(fc.oneof({arbitrary: edit, weight: 1}, {arbitrary: event, weight: 4}), {
    maxLength: 120,
    size: 'max',
  });

  const converges = fc.property(history, moves => {
    const server = createServer();
    const phones = [createPhone(server), createPhone(server)];
    const lastEdits = [{}, {}];
    for (const {who, move, id, qty} of moves) {
      if (move) phones[who][move]();
      else phones[who].edit(id, (lastEdits[who][id] = qty));
      // At every moment, a line that only this phone has touched shows what it last chose.
      for (const [touched, chosen] of Object.entries(lastEdits[who])) {
        if (!(touched in lastEdits[1 - who]) && (phones[who].holds()[touched] ?? 0) !== chosen) {
          throw new Error(`Phone ${who} lost its edit to ${touched}`);
        }
      }
    }
    for (const phone of [...phones, ...phones]) {
      phone.signIn();
      phone.sync();
    }

    const final = server.holds();
    expect(phones.map(phone => phone.holds())).toEqual([final, final]);
    for (const id of 'abcdef') {
      const choices = lastEdits.flatMap(edits => edits[id] ?? []);
      if (choices.length < 2) expect(final[id] ?? 0).toBe(choices[0] ?? 0);
    }
  });
  fc.assert(converges, {seed: 20270107, numRuns: 1000});
});
