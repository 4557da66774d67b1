import {strFromU8, strToU8, zipSync} from 'fflate';
import {unzip} from './fileContent.ts';

const ERROR_CELL_TYPE = /(<(?:\w+:)?c\b[^<>]* t=)"e"/g;

const hasErrorCell = ({buffer, byteOffset, length}: Uint8Array): boolean =>
  Buffer.from(buffer, byteOffset, length).includes(' t="e"');

/**
 * Retypes a workbook's error cells as text. read-excel-file reads them as blank, so a failed
 * lookup in the prescription column would create a product that needs no prescription.
 */
export const convertErrorCellsToText = (workbook: Uint8Array): Uint8Array => {
  const entries = unzip(workbook, name => /\.(xml|rels)$/.test(name));
  const entriesWithErrors = Object.entries(entries).filter(([, xml]) => hasErrorCell(xml));
  if (entriesWithErrors.length === 0) return workbook;
  for (const [name, xml] of entriesWithErrors) {
    entries[name] = strToU8(strFromU8(xml).replace(ERROR_CELL_TYPE, '$1"str"'));
  }
  return zipSync(entries, {level: 0});
};
