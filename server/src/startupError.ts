/** A failure whose message tells the person at the terminal what to do. It needs no stack. */
export class StartupError extends Error {}

export const exitWithError = (error: unknown): never => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
};
