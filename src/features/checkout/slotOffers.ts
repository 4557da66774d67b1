import {type CalendarDate, dateInZone, isSlotInReach} from '@patli/domain';
import type {DeliverySlot, SlotsPage} from '@patli/domain/api';

export type SlotOffer = DeliverySlot & {date: CalendarDate; placesLeft: number};

/** The slots still in reach. The place that the shopper holds is free to them. */
export const slotOffers = ({items, hold}: SlotsPage, now: number, timeZone: string): SlotOffer[] =>
  items
    .filter(slot => isSlotInReach(Date.parse(slot.start), now))
    .map(slot => ({
      ...slot,
      date: dateInZone(Date.parse(slot.start), timeZone),
      placesLeft: Math.max(slot.capacity - slot.booked, 0) + Number(slot.id === hold?.slotId),
    }));
