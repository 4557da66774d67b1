/** Both languages sit side by side, so that neither can be missing. */
export type Phrase = [spanish: string, english: string];

export type Phrases = {[name: string]: Phrase | Phrases};
