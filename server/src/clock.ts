/** The only source of the time, so that tests and the dev entry can set it. */
export abstract class Clock {
  /** Milliseconds since the epoch. */
  abstract now(): number;
}
