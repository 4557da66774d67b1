import {MAX_SHEET_ROWS} from '@patli/domain/api';
import {type Unzipped, unzipSync} from 'fflate';
import {Refusal, refusal} from '../faults.ts';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;

/** Without an explicit list, csv-parse recognises only the first line ending that it finds. */
export const LINE_ENDINGS = ['\r\n', '\n', '\r'];

export const tooLarge = (rows = MAX_SHEET_ROWS): Refusal =>
  refusal('too_many_rows', {other: rows.toLocaleString('en-US')});

const startsWith = (bytes: Uint8Array, hex: string): boolean =>
  Buffer.from(hex, 'hex').equals(bytes.subarray(0, hex.length / 2));

export const isZip = (bytes: Uint8Array): boolean => startsWith(bytes, '504b0304');

/** The second signature is that of .xls files, and of .xlsx files with a password. */
export const isWorkbook = (bytes: Uint8Array): boolean =>
  isZip(bytes) || startsWith(bytes, 'd0cf11e0');

/** Extracts the entries whose name passes `filter`. Throws if the archive exceeds MAX_UNPACKED_BYTES. */
export const unzip = (bytes: Uint8Array, filter: (name: string) => boolean): Unzipped => {
  let unpacked = 0;
  try {
    return unzipSync(bytes, {
      filter: ({name, originalSize}) => {
        if ((unpacked += originalSize) > MAX_UNPACKED_BYTES) throw tooLarge();
        return filter(name);
      },
    });
  } catch (error) {
    throw error instanceof Refusal ? error : refusal('unreadable_workbook');
  }
};

export const decodeText = (bytes: Uint8Array): string => {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw refusal('not_utf8');
  }
};
