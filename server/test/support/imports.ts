import {beforeAll, expect} from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import {formWith} from './upload.ts';

export const workbook = rows => writeWorkbook(rows, {dateFormat: 'dd/mm/yyyy'}).toBuffer();

/** An operator of `server` who loads files: bytes, text, or a list of lines. */
export const useImports = server => {
  const send = (kind, file, fields?) =>
    imports.operator.post(
      `/admin/imports/${kind}`,
      formWith(Array.isArray(file) ? file.join('\n') : file, fields),
    );
  const imports = {
    operator: undefined,
    send,
    /** Resolves to [created, updated, unchanged]. */
    load: async (...request: Parameters<typeof send>) => {
      const {status, body} = await send(...request);
      expect(status, JSON.stringify(body)).toBe(200);
      return [body.created, body.updated, body.unchanged];
    },
    /** Resolves to [row, column, code] for each fault. */
    faults: async (...request: Parameters<typeof send>) => {
      const {status, body} = await send(...request);
      expect(status).toBe(422);
      return body.details.map(({row, column, code}) => [row, column, code]);
    },
  };
  beforeAll(async () => void (imports.operator = await server.operator()));
  return imports;
};
