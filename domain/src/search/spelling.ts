const SAME_SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/[cs]h/g, '#'],
  [/h/g, ''],
  [/x/g, 'ks'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu?|c/g, 'k'],
  [/g(?=[eiy])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/v/g, 'b'],
  [/ll|y/g, 'i'],
  [/w/g, 'u'],
  [/m(?=[bfp])/g, 'n'],
  [/(.)\1+/g, '$1'],
];

/** The same for folded words that sound alike in Mexican Spanish. */
export const soundKey = (word: string): string =>
  SAME_SOUNDS.reduce((key, [spelling, sound]) => key.replace(spelling, sound), word);

/** Whether one letter missing, added, mistyped or swapped with the next turns `a` into `b`. */
export const isOneSlipApart = (a: string, b: string): boolean => {
  if (a === b) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const restsMatch = (skipA: number, skipB: number): boolean =>
    a.slice(at + skipA) === b.slice(at + skipB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && restsMatch(2, 2);
  return swapped || restsMatch(1, 1) || restsMatch(1, 0) || restsMatch(0, 1);
};

/** The word, and the word less each letter. Words one slip apart always share one of these. */
export const slipKeys = (word: string): string[] => [
  ...new Set([word, ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1))]),
];
