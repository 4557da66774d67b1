export const ZONE_TYPES = ['express', 'national'] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

export const DELIVERY_MODES = ['express', 'scheduled', 'national'] as const;
export type DeliveryMode = (typeof DELIVERY_MODES)[number];

/** Every mode ships free. */
export const SHIPPING_CENTS = 0;
export const NATIONAL_MINIMUM_CENTS = 100_000;
export const NATIONAL_BUSINESS_DAYS = {min: 3, max: 5} as const;

export const zoneOffersMode = (zoneType: ZoneType, mode: DeliveryMode): boolean =>
  (zoneType === 'national') === (mode === 'national');
