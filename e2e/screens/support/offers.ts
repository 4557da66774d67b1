export const OFFERS_URL = '**/offers/active*';

/** An instant after every seeded offer has ended. */
export const TIME_WITHOUT_OFFERS = '2027-03-11T18:00:00.000Z';
