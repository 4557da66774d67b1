import type {ShopDetailsPatch} from '@patli/domain/api';
import {CONSULTATION_PATH} from '../../server/consultationSite.ts';
import type {Shop} from '../shop.ts';

const DETAILS: ShopDetailsPatch = {
  sellerName: 'Farmacias Patli de Ejemplo, S.A. de C.V.',
  sellerTaxId: 'XAXX010101000',
  sellerAddress: 'Av. Álvaro Obregón 130, Roma Norte, 06700 Cuauhtémoc, Ciudad de México',
  sanitaryLicence: '00 000 00 0000',
  supportPhone: '8000000000',
  suggestionsEmail: 'sugerencias@example.com',
  privacyEmail: 'privacidad@example.com',
  consultationUrl: `http://localhost${CONSULTATION_PATH}`,
};

export const seedShopDetails = ({send}: Shop): Promise<void> =>
  send('PATCH', '/admin/settings', DETAILS);
