import {IMPORT_FAULTS, type ImportFault, type ImportFaultCode} from '@patli/domain/api';
import {ApiError} from '../http/apiError.ts';

const MAX_FAULTS = 1000;
const MAX_QUOTED_LENGTH = 80;

type Facts = Partial<Omit<ImportFault, 'code' | 'message'>>;

export const fault = (code: ImportFaultCode, facts: Facts = {}): ImportFault => {
  const words = {value: facts.value?.slice(0, MAX_QUOTED_LENGTH), other: facts.other};
  const message = IMPORT_FAULTS[code].replace(
    /\{(value|other)\}/g,
    (_, name: keyof typeof words) => words[name] ?? '',
  );
  return {row: facts.row ?? null, column: facts.column ?? null, code, message, ...words};
};

/** Why a file, a row or a cell cannot be loaded. */
export class Refusal extends ApiError {
  constructor(readonly faults: ImportFault[]) {
    super(
      {status: 422, code: 'import_refused', message: 'The file has faults, so nothing was loaded'},
      faults,
    );
  }
}

export const refusal = (code: ImportFaultCode, facts?: Facts): Refusal =>
  new Refusal([fault(code, facts)]);

/** Gathers the faults of many rows, so that the operator can mend them all at once. */
export class FaultList {
  private readonly faults: ImportFault[] = [];

  /** What `read` gives; or undefined, with its refusal noted at `place`. */
  attempt<Value>(place: Facts, read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      for (const {code, column, value, other} of error.faults) {
        this.add(code, {
          row: place.row,
          column: column ?? place.column,
          value: value ?? place.value,
          other,
        });
      }
      return undefined;
    }
  }

  add(code: ImportFaultCode, facts: Facts): void {
    if (this.faults.push(fault(code, facts)) === MAX_FAULTS) this.throwIfAny();
  }

  throwIfAny(): void {
    if (this.faults.length > 0)
      throw new Refusal(this.faults.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)));
  }
}
