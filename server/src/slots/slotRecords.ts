import {bookableSlots, isSlotInReach, type Schedule} from '@patli/domain';
import type {AdminSlot} from '@patli/domain/api';
import {type Queryable, statement} from '../database/database.service.ts';
import {toIso} from '../toIso.ts';

export type ScheduledBranch = Schedule & {id: string};

type SlotRow = Omit<AdminSlot, 'start' | 'end'> & {start: Date; end: Date};

// A branch's capacity may drop below what a slot already has; that slot is simply full.
const slotsWhere = (condition: string) =>
  statement<SlotRow>(`
    SELECT s.id, s.branch_id AS "branchId", s.starts_at AS start, s.ends_at AS end, taken.booked,
      greatest(coalesce(s.capacity, b.slot_capacity), taken.booked) AS capacity,
      b.name AS "branchName", b.time_zone AS "timeZone", s.capacity IS NULL AS "followsBranch",
      s.is_extra AS "isExtra"
    FROM slots s JOIN branches b ON b.id = s.branch_id, LATERAL (
      SELECT s.ordered + count(*) AS booked FROM slot_holds WHERE slot_id = s.id AND expires_at > $1
    ) taken
    WHERE ${condition}`);

const BY_ID = slotsWhere('s.id = ANY ($2) ORDER BY array_position($2, s.id)');
const AHEAD = slotsWhere('s.branch_id = ANY ($2) AND s.starts_at > $1 ORDER BY s.starts_at');

const CREATE = statement(`
  INSERT INTO slots (branch_id, starts_at, ends_at)
  SELECT * FROM json_to_recordset($1) AS due ("branchId" uuid, start timestamptz, "end" timestamptz)
  ORDER BY 1, 2
  ON CONFLICT DO NOTHING`);

const toSlot = (row: SlotRow): AdminSlot => ({
  ...row,
  start: toIso(row.start),
  end: toIso(row.end),
});

type Window = Pick<AdminSlot, 'branchId' | 'start' | 'end'>;
const keyOf = ({branchId, start, end}: Window): string => `${branchId} ${start} ${end}`;

const windowsOf = (branches: ScheduledBranch[], now: number): Window[] =>
  branches.flatMap(branch =>
    bookableSlots(branch, now).map(({start, end}) => ({
      branchId: branch.id,
      start: toIso(start),
      end: toIso(end),
    })),
  );

const keepOffered = (slots: AdminSlot[], windows: Window[], now: number): AdminSlot[] => {
  const keys = new Set(windows.map(keyOf));
  return slots.filter(slot =>
    slot.isExtra ? isSlotInReach(Date.parse(slot.start), now) : keys.has(keyOf(slot)),
  );
};

export const readSlots = async (db: Queryable, ids: string[], now: number): Promise<AdminSlot[]> =>
  (await db.query(BY_ID, [toIso(now), ids])).map(toSlot);

export const isOffered = (slot: AdminSlot, branch: ScheduledBranch, now: number): boolean =>
  keepOffered([slot], windowsOf([branch], now), now).length > 0;

/** What these branches offer now. A slot's row is made when it is first asked for. */
export const offeredSlots = async (
  db: Queryable,
  branches: ScheduledBranch[],
  now: number,
): Promise<AdminSlot[]> => {
  const windows = windowsOf(branches, now);
  const read = async (): Promise<AdminSlot[]> => {
    const rows = await db.query(AHEAD, [toIso(now), branches.map(branch => branch.id)]);
    return keepOffered(rows.map(toSlot), windows, now);
  };
  const slots = await read();
  const existing = new Set(slots.map(keyOf));
  const missing = windows.filter(window => !existing.has(keyOf(window)));
  if (missing.length === 0) return slots;
  await db.query(CREATE, [JSON.stringify(missing)]);
  return read();
};
