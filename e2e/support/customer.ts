import {randomUUID} from 'node:crypto';
import {apiClient} from './apiClient.ts';

export const EXPRESS_ADDRESS = {
  label: 'Casa',
  street: 'Colima',
  extNo: '214',
  intNo: '3',
  neighbourhood: 'Roma Norte',
  postcode: '06700',
  city: 'Ciudad de México',
  state: 'Ciudad de México',
  phone: '+525512345678',
};

export const NATIONAL_ADDRESS = {
  label: 'Oficina',
  street: 'Av. Revolución',
  extNo: '820',
  neighbourhood: 'Zona Centro',
  postcode: '22000',
  city: 'Tijuana',
  state: 'Baja California',
  phone: '+526641234567',
};

export const line = (product, qty = 1) => ({productId: product.id, qty});
export const uniqueEmail = () => `${randomUUID().slice(0, 8)}@example.com`;
const keyed = () => ({'Idempotency-Key': randomUUID()});

/** A new account, and an API client that acts as it from another phone. */
export const createCustomer = async (
  apiUrl: string,
  {name = 'Ana López', address = EXPRESS_ADDRESS, member = false, cart = []} = {},
) => {
  const login = {email: uniqueEmail(), password: randomUUID()};
  const {token, user} = await apiClient(apiUrl).post('/auth/register', {
    ...login,
    acceptsPrivacy: true,
    language: 'en',
  });
  const api = apiClient(apiUrl, token);
  if (name) await api.patch('/me', {name, phone: EXPRESS_ADDRESS.phone});
  if (member) await api.post('/membership');
  if (cart.length > 0) await api.put('/cart', {lines: cart});
  const saved = address && (await api.post('/addresses', address));

  return {
    ...api,
    ...login,
    id: user.id,
    address: saved,
    /** Cash on delivery, by the address's own mode, unless `fields` say otherwise. */
    order: async (lines, fields = {}) => {
      const quote = await api.post('/cart/quote', {lines, postcode: saved.postcode, ...fields});
      const order = {
        lines,
        addressId: saved.id,
        mode: fields.slotId ? 'scheduled' : quote.zoneType,
        paymentMethod: 'cash_on_delivery',
        expectedTotalCents: quote.totalCents,
      };
      return api.post('/orders', {...order, ...fields}, keyed());
    },
    pay: (order, cardToken = 'tok_approved') =>
      api.post(`/orders/${order.id}/pay`, {cardToken}, keyed()),
  };
};
