import {TypeOverrides, types} from 'pg';

export const columnParsers = new TypeOverrides();
// As a Date, a calendar day would shift with the process's time zone.
columnParsers.setTypeParser(types.builtins.DATE, String);
// Counts and sums of cents stay far below 2^53.
columnParsers.setTypeParser(types.builtins.INT8, Number);
