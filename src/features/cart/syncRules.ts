import type {LineQty} from '@patli/domain';
import type {Cart} from '@patli/domain/api';

export type CartLine = Cart['lines'][number];

export type SyncedLines = {
  /** The account whose cart this is, even after its session expires. Null for a guest's. */
  ownerId: string | null;
  lines: CartLine[];
  /** Lines that the server has yet to hear of. An edit to a product with no line is a removal. */
  pending: Record<string, 'edit' | 'merge'>;
};

export type SyncStep =
  | {kind: 'merge'; lines: LineQty[]}
  /** A quantity of 0 removes the line. */
  | {kind: 'edit'; lines: [LineQty]}
  | {kind: 'read'; lines: []};

export const NO_LINES: SyncedLines = {ownerId: null, lines: [], pending: {}};

const lineOf = (lines: readonly CartLine[], productId: string): CartLine | undefined =>
  lines.find(line => line.productId === productId);

export const qtyOf = (cart: SyncedLines, productId: string): number =>
  lineOf(cart.lines, productId)?.qty ?? 0;

const withLine = (lines: readonly CartLine[], edit: CartLine, position: number): CartLine[] => {
  const held = lineOf(lines, edit.productId);
  if (edit.qty === 0) return lines.filter(line => line !== held);
  if (held) return lines.map(line => (line === held ? {...held, qty: edit.qty} : line));
  return [...lines.slice(0, position), edit, ...lines.slice(position)];
};

/** Sets one quantity. The edit's price and `position` count only when the line is new. */
export const editLine = (
  {ownerId, lines, pending}: SyncedLines,
  edit: CartLine,
  position: number = lines.length,
): SyncedLines => ({
  ownerId,
  lines: withLine(lines, edit, position),
  pending: ownerId ? {...pending, [edit.productId]: 'edit'} : pending,
});

/** A guest's lines wait to be merged, the same account's stay as they are, another's go. */
export const claimLines = (cart: SyncedLines, userId: string): SyncedLines => {
  if (cart.ownerId === userId) return cart;
  const lines = cart.ownerId === null ? cart.lines : [];
  return {
    ownerId: userId,
    lines,
    pending: Object.fromEntries(lines.map(line => [line.productId, 'merge'])),
  };
};

/** The next request to send. Removals go first, to make room in a full cart. */
export const nextStep = (cart: SyncedLines): SyncStep => {
  const waiting = (kind: SyncStep['kind']): LineQty[] =>
    Object.keys(cart.pending)
      .filter(productId => cart.pending[productId] === kind)
      .map(productId => ({productId, qty: qtyOf(cart, productId)}));

  const edits = waiting('edit');
  const edit = edits.find(line => line.qty === 0) ?? edits[0];
  if (edit) return {kind: 'edit', lines: [edit]};
  const lines = waiting('merge');
  return lines.length > 0 ? {kind: 'merge', lines} : {kind: 'read', lines: []};
};

/** The server has taken or refused the step. A line edited again meanwhile stays pending. */
export const settleStep = (cart: SyncedLines, step: SyncStep): SyncedLines => {
  const pending = {...cart.pending};
  for (const {productId, qty} of step.lines) {
    if (pending[productId] === step.kind && qtyOf(cart, productId) === qty) {
      delete pending[productId];
    }
  }
  return {ownerId: cart.ownerId, lines: cart.lines, pending};
};

/** Takes the server's word for every line that is not pending, and keeps the phone's order. */
export const adoptLines = (cart: SyncedLines, serverLines: readonly CartLine[]): SyncedLines => {
  const {ownerId, pending} = cart;
  const kept = cart.lines.flatMap(line => {
    const qty = pending[line.productId] ? line.qty : lineOf(serverLines, line.productId)?.qty;
    if (qty === undefined) return [];
    return qty === line.qty ? line : {...line, qty};
  });
  const added = serverLines.filter(
    ({productId}) => !pending[productId] && !lineOf(cart.lines, productId),
  );
  const lines = [...kept, ...added];
  const isSame =
    lines.length === cart.lines.length && lines.every((line, index) => line === cart.lines[index]);
  return {ownerId, lines: isSame ? cart.lines : lines, pending};
};
