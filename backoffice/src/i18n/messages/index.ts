import {type Language, LANGUAGES} from '@patli/domain';
import {catalogueMessages} from './catalogue';
import {commonMessages} from './common';
import {errorMessages} from './errors';
import {fieldMessages} from './fields';
import {importMessages} from './imports';
import {orderMessages} from './orders';
import type {Phrase, Phrases} from './phrase';
import {shopMessages} from './shop';

const MESSAGES = {
  ...commonMessages,
  ...errorMessages,
  ...fieldMessages,
  ...orderMessages,
  ...catalogueMessages,
  ...shopMessages,
  ...importMessages,
};

type Paths<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends Phrase ? Name : `${Name}.${Paths<Tree[Name]>}`;
}[keyof Tree & string];

export type MessageKey = Paths<typeof MESSAGES>;

const flatten = (tree: Phrases, prefix = ''): [string, Phrase][] =>
  Object.entries(tree).flatMap(([name, node]) =>
    Array.isArray(node) ? [[prefix + name, node]] : flatten(node, `${prefix}${name}.`),
  );

const PHRASES = new Map(flatten(MESSAGES));

export const isMessageKey = (key: string): key is MessageKey => PHRASES.has(key);

export const phrasesIn = (language: Language): Record<string, string> =>
  Object.fromEntries(
    [...PHRASES].map(([key, phrase]) => [key, phrase[LANGUAGES.indexOf(language)]!]),
  );
