import {type CalendarDate, foldText, parsePesos, shiftDate} from '@patli/domain';
import {dateField, priceField, stockCountSchema} from '@patli/domain/api';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {lightFormat} from 'date-fns/lightFormat';
import {parse} from 'date-fns/parse';
import type {z} from 'zod';
import {refusal} from '../faults.ts';
import {type CellType, nameKey} from './column.ts';

/** A blank cell leaves a field as it is, so this is how a file empties one. */
export const EMPTY = '-';

/** The value as the API would store it, within the API's limits. */
export const within = <Value>(schema: z.ZodType<Value>, value: unknown): Value => {
  const result = schema.safeParse(value);
  if (!result.success) throw refusal('out_of_range');
  return result.data;
};

export const paragraphsCell = <Text extends string | null>(
  schema: z.ZodType<Text>,
): CellType<Text> => ({
  read: text => within(schema, text === EMPTY ? '' : text),
  write: text => text,
});

/** People break long names inside a cell, which must not reach a product's card. */
export const textCell: typeof paragraphsCell = schema => {
  const {read, write} = paragraphsCell(schema);
  return {read: (text, cell) => read(text.replace(/ ?[\t\n]\s*/g, ' '), cell), write};
};

/** Bars separate the items when there are any, so that an item may hold a comma. */
export const listCell = (schema: z.ZodType<string[]>): CellType<string[]> => ({
  read: text =>
    within(
      schema,
      text
        .split(text.includes('|') ? '|' : /[,;\n]/)
        .filter(item => !['', EMPTY].includes(item.trim())),
    ),
  write: items => items.join(' | ') + (items.length === 1 && /[,;\n]/.test(items[0]!) ? ' |' : ''),
});

/** Spreadsheets save 19.99 as 19.989999999999998 or 1.999E+01. */
const plainDecimal = (text: string): string =>
  /^\d+(\.\d{4,}|(\.\d+)?E[+-]\d+)$/i.test(text) ? String(Number(Number(text).toFixed(8))) : text;

export const pesosCell: CellType<number> = {
  read: text => {
    const cents = parsePesos(plainDecimal(text));
    if (!cents) throw refusal('bad_price');
    return within(priceField, cents);
  },
  write: cents => cents / 100,
};

export const quantityCell: CellType<number> = {
  read: text => {
    const digits = /^(\d+|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:[.,]00?)?$/.exec(plainDecimal(text))?.[1];
    if (!digits) throw refusal('bad_quantity');
    return within(stockCountSchema.shape.qty, Number(digits.replace(/\D/g, '')));
  },
  write: qty => qty,
};

const YES = ['si', 's', 'yes', 'y', 'true', 'verdadero', '1', 'x'];
const NO = ['no', 'n', 'false', 'falso', '0'];

export const yesNoCell: CellType<boolean> = {
  read: text => {
    const word = foldText(text).replace(/\.$/, '');
    if (!YES.includes(word) && !NO.includes(word)) throw refusal('bad_yes_no');
    return YES.includes(word);
  },
  write: (value, language) => (value ? {es: 'sí', en: 'yes'}[language] : 'no'),
};

/** Each choice has its Spanish name, its English name, and then any others. */
export const choiceCell = <Choice extends string>(
  names: Record<Choice, [string, string, ...string[]]>,
): CellType<Choice> => {
  const choices = Object.keys(names) as Choice[];
  const byName = new Map(
    choices.flatMap(choice =>
      [choice, ...names[choice]].map(name => [nameKey(name), choice] as const),
    ),
  );
  return {
    read: text => {
      const choice = byName.get(nameKey(text));
      if (!choice)
        throw refusal('bad_choice', {other: choices.map(key => names[key][0]).join(', ')});
      return choice;
    },
    write: (choice, language) => names[choice][language === 'es' ? 0 : 1],
  };
};

const DATE_PATTERNS = ['d M yy', 'd M yyyy', 'yyyy M d', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
/** A date that lost its format shows as the number of days since this one. */
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const TIME_OF_DAY = /[ T]\d{1,2}:\d\d(:\d\d)?( ?[ap]\.? ?m\.?)?$|T00:00:00(\.0+)?Z$/i;

export const dateCell: CellType<CalendarDate> = {
  read: text => {
    if (/^[4-6]\d{4}$/.test(text)) return shiftDate(SPREADSHEET_DAY_ZERO, Number(text));
    const words = text
      .slice(0, 60)
      .replace(TIME_OF_DAY, '')
      .replace(/( del? |[\s/.,-])+/gi, ' ');
    for (const pattern of DATE_PATTERNS) {
      for (const locale of [es, enUS]) {
        // The reference puts two-digit years in this century.
        const date = parse(words, pattern, new Date(2050, 0), {locale});
        if (date.getFullYear() >= 1000) return within(dateField, lightFormat(date, 'yyyy-MM-dd'));
      }
    }
    throw refusal('bad_date');
  },
  write: date => new Date(date),
};
