import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {resolveWord} from './resolveQuery.ts';
import {isOneSlipApart, slipKeys, soundKey} from './spelling.ts';
import {queryWords, splitWords} from './words.ts';

describe('words', () => {
  test.each([
    ['Ácido FÓLICO', 'acido folico'],
    ['pan\u0303ales', 'panales'],
    ['LORATADINA 10MG C/20 TAB', 'loratadina 10 mg 20 tab'],
    ['250mg/5ml', '250 mg 5 ml'],
    ['1,200,000 UI 2,50 .5 0.050 100', '1200000 ui 2.5 0.5 0.05 100'],
    ['B12 50µg', 'b 12 50 mcg'],
    ['L’Étoile® 5% & (más):', 'letoile 5 mas'],
  ])('%s is read as "%s"', (text, words) => {
    expect(splitWords(text).join(' ')).toBe(words);
  });

  test('any text gives only plain words and numbers, which split no further', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({unit: 'binary'}), fc.string(), fc.stringMatching(/^[\d., ]+$/)),
        text => {
          const words = splitWords(text);
          for (const word of words) expect(word).toMatch(/^([a-z]+|\d+(\.\d+)?)$/);
          expect(splitWords(words.join(' '))).toEqual(words);
        },
      ),
    );
  });

  test.each([
    ['jarabe para la tos', 'jarabe tos'],
    ['para la tos', 'tos'],
    ['para', 'para'],
    ['para 500 mg', 'para 500 mg'],
  ])('the query "%s" asks for "%s"', (query, words) => {
    expect(queryWords(query).join(' ')).toBe(words);
  });
});

describe('spelling', () => {
  test.each([
    ['paracetamol', 'parasetamol'],
    ['vitamina', 'bitamina'],
    ['hierro', 'yerro'],
    ['gel', 'jel'],
    ['ketorolaco', 'quetorolako'],
    ['amoxicilina', 'amoccisilina'],
    ['levotiroxina', 'lebotirocsina'],
    ['toallitas', 'toayitas'],
  ])('%s sounds like %s', (word, spelling) => {
    expect(soundKey(spelling)).toBe(soundKey(word));
  });

  const slipsOf = word =>
    [...word, ''].flatMap((_, at) => {
      const [head, tail] = [word.slice(0, at), word.slice(at)];
      return [
        head + tail.slice(1),
        head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
        ...[...'abc'].flatMap(letter => [head + letter + tail, head + letter + tail.slice(1)]),
      ];
    });

  test('one slip is exactly one edit, and always leaves a shared key', () => {
    const word = fc.stringMatching(/^[abc]{2,4}$/);
    fc.assert(
      fc.property(word, word, (a, b) => {
        const isSlip = a !== b && slipsOf(a).includes(b);
        expect(isOneSlipApart(a, b)).toBe(isSlip);
        if (isSlip) expect(slipKeys(a).some(key => slipKeys(b).includes(key))).toBe(true);
      }),
      {numRuns: 1000},
    );
  });

  test.each([
    ['prednisona', ['prednisolona'], undefined],
    ['losartan', ['losartan', 'lozartan'], 'losartan'],
    ['dolo', ['dolor', 'polo'], 'dolo'],
    ['400', ['600', '4000'], undefined],
    ['tos', ['dos'], undefined],
    ['jel', ['gel'], 'gel'],
    ['sinc', ['zinc', 'sino'], 'zinc'],
    ['cremo', ['cromo', 'crema'], 'crema'],
  ])('"%s" among %j, the last most used, is searched as %s', (typed, words, expected) => {
    expect(
      resolveWord(
        typed,
        words.map((word, at) => ({word, uses: at + 1})),
      )?.word,
    ).toBe(expected);
  });
});
