// Keeps the first orders' folios as long as the later ones.
const FOLIO_BASE = 10_000;

/** What a customer reads out on the phone for the shop's `serial`-th order. */
export const formatFolio = (serial: number): string => `P-${FOLIO_BASE + serial}`;

/** The serial behind a folio as people type it ("p 10042", "#P-10,042"), or null. */
export const parseFolio = (text: string): number | null => {
  const bare = text.replace(/[\s#:,.\-\u2010-\u2015]/g, '');
  const digits = /^(?:pedido|order|folio)?p?(\d{5,9})$/i.exec(bare)?.[1];
  return digits ? Number(digits) - FOLIO_BASE : null;
};
