/** Lower case, with no accents and single spaces. */
export const foldText = (text: string): string =>
  text
    .replace(/[™®©]/g, ' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

export const isNumberWord = (word: string): boolean => /^\d/.test(word);

const APOSTROPHES = /['’´`]/g;
const WORD = /[a-z]{1,40}|[1-9]\d{0,2}(?:,\d{3})+(?!\d)|\d+(?:[.,]\d+)?/g;

/** "1,000" is 1000, and "2,50" and "02.5" are 2.5. */
const plainNumber = (word: string): string =>
  (/^[1-9]\d{0,2}(,\d{3})+$/.test(word) ? word.replace(/,/g, '') : word.replace(',', '.'))
    .replace(/^0+(?=\d)/, '')
    .replace(/(\.\d*?)0+$/, '$1')
    .replace(/\.$/, '');

/** The words and numbers of a text: "LORATADINA 10MG C/20" gives loratadina, 10, mg and 20. */
export const splitWords = (text: string): string[] => {
  const plain = foldText(text.replace(APOSTROPHES, ''))
    .replace(/μg/g, 'mcg')
    // Shops write "con" as "c/", which must not be taken for vitamin C.
    .replace(/(^|[^a-z])c\//g, '$1 ')
    .replace(/(^|\s)\.(?=\d)/g, '$10.');
  return (plain.match(WORD) ?? []).map(word => (isNumberWord(word) ? plainNumber(word) : word));
};

/** Every word that finds a text: "Pepto-Bismol" also as one word, and "L'Oréal" also as two. */
export const findableWords = (text: string): string[] =>
  /['’´`-]/.test(text)
    ? [text, text.replace(APOSTROPHES, ' '), text.replace(/(\D)-/g, '$1')].flatMap(splitWords)
    : splitWords(text);

const SHORTHAND = [
  'tabletas tableta tabs tab',
  'capsulas capsula caps cap',
  'comprimidos comprimido comp',
  'ampolletas ampolleta amp',
  'grageas gragea grag',
  'suspension susp',
  'jarabe jbe',
  'inyectable iny',
  'unguento ung',
  'pediatrico pediatrica ped',
  'piezas pieza pzas pza pzs pz',
  'gramos grs gr g',
  'miligramos mgs mg',
  'mililitros ml',
].map(group => group.split(' '));

/** The word, then what means the same on a label: its shorthand, or its singular. */
export const wordForms = (word: string): string[] => {
  const singulars = [word.replace(/s$/, ''), word.replace(/([dlnrs])es$/, '$1')];
  const others =
    SHORTHAND.find(group => group.includes(word)) ?? singulars.filter(form => form.length > 3);
  return [...new Set([word, ...others])];
};

const EVERYDAY_WORDS: [said: RegExp, onLabels: string[]][] = [
  [/^pastillas?$/, ['tabletas', 'capsulas', 'comprimidos', 'grageas']],
  [/^nin[oa]s?$/, ['infantil', 'pediatrico']],
];

/** The word's forms, and what labels say for it: "niños" also asks for "infantil". */
export const meaningsOf = (word: string): string[] =>
  [word, ...(EVERYDAY_WORDS.find(([said]) => said.test(word))?.[1] ?? [])].flatMap(wordForms);

const FILLERS = new Set('al con contra de del el en la las los para por un una y'.split(' '));

/** The words of a query that a product must have: "jarabe para la tos" asks for two. */
export const queryWords = (query: string): string[] => {
  const words = [...new Set(splitWords(query))];
  const kept = words.filter(word => !FILLERS.has(word));
  // In "para 500 mg" the filler is the start of a name.
  const namesSomething = kept.some(
    word => !isNumberWord(word) && !SHORTHAND.some(group => group.includes(word)),
  );
  return namesSomething || words[0] === kept[0] ? kept : words;
};
