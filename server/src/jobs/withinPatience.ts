import {firstValueFrom, from, timeout} from 'rxjs';

// Below the 15 s after which the app gives up on a request.
const PATIENCE_MS = 10_000;

/** Rejects when an outside service keeps us waiting. The call itself may still take effect. */
export const withinPatience = <Result>(call: Promise<Result>): Promise<Result> =>
  firstValueFrom(from(call).pipe(timeout(PATIENCE_MS)));
