import {Injectable} from '@nestjs/common';
import {SLOT_HOLD_MS} from '@patli/domain';
import type {SlotHold, SlotsPage, SlotsQuery} from '@patli/domain/api';
import {LessThanOrEqual} from 'typeorm';
import {lockCaller} from '../accounts/lockUser.ts';
import {Clock} from '../clock.ts';
import {Database} from '../database/database.service.ts';
import {type Caller, toSinglePage} from '../http/index.ts';
import {JobsService} from '../jobs/jobs.service.ts';
import {PlacesService} from '../places/places.service.ts';
import {toIso} from '../toIso.ts';
import {SlotHoldEntity} from './slotHold.entity.ts';
import {claimPlace, findHold} from './slotPlaces.ts';
import {offeredSlots} from './slotRecords.ts';

@Injectable()
export class SlotsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly places: PlacesService,
  ) {
    jobs.handle('expire-slot-hold', ({id}) =>
      database.manager.delete(SlotHoldEntity, {
        userId: id,
        expiresAt: LessThanOrEqual(new Date(clock.now())),
      }),
    );
  }

  async list(caller: Caller | null, {postcode, page}: SlotsQuery): Promise<SlotsPage> {
    const {branchId, schedule} = await this.places.zoneOf(postcode);
    if (!branchId || !schedule) return {...toSinglePage([], page), hold: null};
    const now = this.clock.now();
    const [slots, hold] = await Promise.all([
      offeredSlots(this.database, [{id: branchId, ...schedule}], now),
      caller && findHold(this.database, {userId: caller.id, branchId}, now),
    ]);
    const items = slots.map(({id, start, end, capacity, booked}) => ({
      id,
      branchId,
      start,
      end,
      capacity,
      booked,
    }));
    return {...toSinglePage(items, page), hold};
  }

  /** A customer has one hold. It moves here, and stays where it was if this slot is refused. */
  book(caller: Caller, slotId: string): Promise<SlotHold> {
    return this.database.transaction(async tx => {
      await lockCaller(tx, caller);
      const now = this.clock.now();
      const place = {userId: caller.id, slotId};
      const {slot, hold} = await claimPlace(tx, place, now);
      if (hold) return hold;
      const dueAt = now + SLOT_HOLD_MS;
      await tx.manager.upsert(SlotHoldEntity, {...place, expiresAt: new Date(dueAt)}, ['userId']);
      await this.jobs.add(tx, 'expire-slot-hold', {id: caller.id, dueAt});
      return {slotId, start: slot.start, end: slot.end, expiresAt: toIso(dueAt)};
    });
  }

  async dropHold(caller: Caller): Promise<void> {
    await this.database.manager.delete(SlotHoldEntity, {userId: caller.id});
  }
}
