/** An instant as the API writes it. In JSON, PostgreSQL writes one in its own time zone. */
export const toIso = (instant: Date | number | string): string => new Date(instant).toISOString();
