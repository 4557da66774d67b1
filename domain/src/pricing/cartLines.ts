export const MAX_LINE_QTY = 20;
export const MAX_CART_LINES = 100;

export type LineQty = {productId: string; qty: number};

/** Every product of either cart at the larger quantity. Past the line limit the account's stay. */
export const mergeCarts = <Line extends LineQty>(
  account: readonly Line[],
  guest: readonly Line[],
): Line[] => {
  const merged = new Map<string, Line>();
  for (const line of [...account, ...guest]) {
    const kept = merged.get(line.productId) ?? line;
    merged.set(line.productId, {
      ...kept,
      qty: Math.min(Math.max(kept.qty, line.qty), MAX_LINE_QTY),
    });
  }
  return [...merged.values()].slice(0, MAX_CART_LINES);
};
