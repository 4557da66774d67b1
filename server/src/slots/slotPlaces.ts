import type {AdminSlot, SlotHold} from '@patli/domain/api';
import {type Queryable, statement, type Transaction} from '../database/database.service.ts';
import {ApiError, found} from '../http/index.ts';
import {toIso} from '../toIso.ts';
import {isOffered, readSlots, type ScheduledBranch} from './slotRecords.ts';

type LockedSlot = {branch: ScheduledBranch & {active: boolean}; hasRoomForOrder: boolean};

const LOCK = statement<LockedSlot>(`
  SELECT s.ordered < coalesce(s.capacity, b.slot_capacity) AS "hasRoomForOrder",
    json_build_object('id', b.id, 'hours', b.hours, 'timeZone', b.time_zone, 'active', b.active)
      AS branch
  FROM slots s JOIN branches b ON b.id = s.branch_id
  WHERE s.id = $1 FOR NO KEY UPDATE OF s`);

const LIVE_HOLD = statement<{slotId: string; start: Date; end: Date; expiresAt: Date}>(`
  SELECT s.id AS "slotId", s.starts_at AS start, s.ends_at AS end, h.expires_at AS "expiresAt"
  FROM slot_holds h JOIN slots s ON s.id = h.slot_id
  WHERE h.user_id = $1 AND s.branch_id = $2 AND h.expires_at > $3`);

const SHIFT_ORDERED = statement('UPDATE slots SET ordered = ordered + $2 WHERE id = $1');

export const findHold = async (
  db: Queryable,
  {userId, branchId}: {userId: string; branchId: string},
  now: number,
): Promise<SlotHold | null> => {
  const [hold] = await db.query(LIVE_HOLD, [userId, branchId, toIso(now)]);
  if (!hold) return null;
  const {slotId, start, end, expiresAt} = hold;
  return {slotId, start: toIso(start), end: toIso(end), expiresAt: toIso(expiresAt)};
};

/** The slot is read after the lock is won, so that its count includes whoever went before. */
export const lockSlot = async (
  tx: Transaction,
  id: string,
  now: number,
): Promise<LockedSlot & {slot: AdminSlot}> => {
  const locked = found((await tx.query(LOCK, [id]))[0]);
  return {...locked, slot: found((await readSlots(tx, [id], now))[0])};
};

/** Locks a slot that has a place for this customer, who may already hold it. */
export const claimPlace = async (
  tx: Transaction,
  {userId, slotId}: {userId: string; slotId: string},
  now: number,
): Promise<{slot: AdminSlot; hold: SlotHold | null}> => {
  const {slot, branch, hasRoomForOrder} = await lockSlot(tx, slotId, now);
  const held = await findHold(tx, {userId, branchId: branch.id}, now);
  const hold = held?.slotId === slotId ? held : null;
  const hasPlace = hold
    ? hasRoomForOrder
    : slot.booked < slot.capacity && isOffered(slot, branch, now);
  if (!hasPlace || !branch.active) throw new ApiError('slot_unavailable');
  return {slot, hold};
};

export const fillPlace = (tx: Transaction, slotId: string): Promise<unknown> =>
  tx.query(SHIFT_ORDERED, [slotId, 1]);

export const freePlace = (tx: Transaction, slotId: string): Promise<unknown> =>
  tx.query(SHIFT_ORDERED, [slotId, -1]);
