import {Injectable} from '@nestjs/common';
import {bookableSlots, dateInZone} from '@patli/domain';
import type {AdminSlot, AdminSlotsQuery, Page, SlotBody, SlotPatch} from '@patli/domain/api';
import {AuditService} from '../audit/audit.service.ts';
import {Clock} from '../clock.ts';
import {adminList, type AdminListOptions} from '../database/adminList.ts';
import {
  Database,
  type Queryable,
  statement,
  type Transaction,
} from '../database/database.service.ts';
import {ApiError, type Caller, found} from '../http/index.ts';
import {BranchEntity} from '../places/branch.entity.ts';
import {namedBranch} from '../places/namedBranch.ts';
import {toIso} from '../toIso.ts';
import {SlotEntity} from './slot.entity.ts';
import {lockSlot} from './slotPlaces.ts';
import {offeredSlots, readSlots} from './slotRecords.ts';

const SUBJECT = 'slots';

const LIST: AdminListOptions = {
  sortable: {start: 'slot.startsAt', end: 'slot.endsAt', branchName: 'branch.name'},
  defaultSort: ['start', 'asc'],
  searchable: ['branch.name'],
};

// The range covers the date in every time zone, and lets an index skip the other days.
const STARTS_ON_DATE_SQL = `date(timezone(branch.timeZone, slot.startsAt)) = :date
  AND slot.startsAt BETWEEN CAST(:date AS date) - 2 AND CAST(:date AS date) + 3`;

const ADD_EXTRA = statement<{id: string}>(`
  INSERT INTO slots (branch_id, starts_at, ends_at, is_extra) VALUES ($1, $2, $3, true)
  ON CONFLICT ON CONSTRAINT slots_window DO UPDATE SET is_extra = true
  RETURNING id`);

/** Orders refer to their slot for its times, so `branchId`, `start` and `end` are immutable. */
const assertSameWindow = (slot: AdminSlot, patch: SlotPatch): void => {
  const {branchId, start, end} = {...slot, ...patch};
  if (branchId === slot.branchId && toIso(start) === slot.start && toIso(end) === slot.end) return;
  throw new ApiError({
    status: 422,
    code: 'slot_window_fixed',
    message:
      "A slot's branchId, start and end cannot change. Set its capacity to 0 and add another",
  });
};

/** The caller holds the lock on `slot`. */
const setCapacity = async (
  tx: Transaction,
  slot: AdminSlot,
  capacity: number | null,
): Promise<void> => {
  if (capacity !== null && capacity < slot.booked) {
    throw new ApiError({
      status: 422,
      code: 'capacity_below_booked',
      field: 'capacity',
      message: `The capacity cannot be below what is booked (${slot.booked})`,
    });
  }
  await tx.manager.update(SlotEntity, slot.id, {capacity});
};

@Injectable()
export class AdminSlotsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  /** Slots on offer, and those that have orders or were added by hand. */
  async list(query: AdminSlotsQuery): Promise<Page<AdminSlot>> {
    const {manager} = this.database;
    const {branchId, date, ids} = query;
    const now = this.clock.now();
    const shownIds = ids ?? (await this.findOfferedIds(query, now));

    const builder = manager
      .createQueryBuilder(SlotEntity, 'slot')
      .innerJoin(BranchEntity, 'branch', 'branch.id = slot.branchId')
      .where('(slot.id = ANY(:shownIds) OR slot.isExtra OR slot.ordered > 0)', {
        shownIds,
      });
    if (branchId) builder.andWhere({branchId});
    if (date) builder.andWhere(STARTS_ON_DATE_SQL, {date});
    else if (!ids) builder.andWhere('slot.endsAt > :now', {now: new Date(now)});
    const page = await adminList(builder, query, LIST, slot => slot.id);
    return {...page, items: await readSlots(this.database, page.items, now)};
  }

  async get(id: string, db: Queryable = this.database): Promise<AdminSlot> {
    return found((await readSlots(db, [id], this.clock.now()))[0]);
  }

  /** If the branch already has a slot with this `start` and `end`, its capacity is updated. */
  create(operator: Caller, {branchId, start, end, capacity}: SlotBody): Promise<AdminSlot> {
    return this.database.transaction(async tx => {
      await namedBranch(tx, branchId);
      const {id} = (await tx.query(ADD_EXTRA, [branchId, start, end]))[0]!;
      const {slot} = await lockSlot(tx, id, this.clock.now());
      await setCapacity(tx, slot, capacity);
      const after = {branchId, start, end, capacity};
      await this.audit.record(tx, operator, {subject: SUBJECT, subjectId: id, after});
      return this.get(id, tx);
    });
  }

  update(operator: Caller, id: string, patch: SlotPatch): Promise<AdminSlot> {
    return this.database.transaction(async tx => {
      const {slot: before} = await lockSlot(tx, id, this.clock.now());
      assertSameWindow(before, patch);
      if (patch.capacity !== undefined) await setCapacity(tx, before, patch.capacity);
      const after = await this.get(id, tx);
      await this.audit.record(tx, operator, {subject: SUBJECT, subjectId: id, before, after});
      return after;
    });
  }

  /** Skips the branches whose opening hours give no bookable slot on `date`. */
  private async findOfferedIds({branchId, date}: AdminSlotsQuery, now: number): Promise<string[]> {
    const branches = await this.database.manager.findBy(BranchEntity, {
      active: true,
      isFulfilmentCentre: false,
      ...(branchId && {id: branchId}),
    });
    const hasSlotOnDate = (branch: BranchEntity): boolean =>
      bookableSlots(branch, now).some(({start}) => dateInZone(start, branch.timeZone) === date);
    const slots = await offeredSlots(
      this.database,
      date ? branches.filter(hasSlotOnDate) : branches,
      now,
    );
    return slots.map(slot => slot.id);
  }
}
