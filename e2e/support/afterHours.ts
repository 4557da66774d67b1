import {EXPRESS_ADDRESS} from './customer.ts';

/** Sets the clock to 23:00 in Mexico City, and creates a customer whose branch reopens at 7:00. */
export const createCustomerAfterHours = async (shop, options = {}) => {
  await shop.setClock('2027-01-08T05:00:00.000Z');
  const address = {...EXPRESS_ADDRESS, postcode: '03100', neighbourhood: 'Del Valle'};
  return shop.customer({address, ...options});
};
