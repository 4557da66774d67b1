import type {LucideIcon} from 'lucide-react-native';
import BadgeInfo from 'lucide-react-native/icons/badge-info';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {AccountParams} from '../../features/navigation/params/account';
import type {SellerDetail} from './SellerDetails';

export type LegalPage = AccountParams['Legal']['page'];

export const LEGAL_PAGES: Record<LegalPage, {icon: LucideIcon; details: SellerDetail[]}> = {
  privacy: {icon: ShieldCheck, details: ['sellerName', 'sellerAddress', 'privacyEmail']},
  terms: {icon: FileText, details: ['sellerName', 'sellerAddress', 'supportPhone']},
  seller: {
    icon: BadgeInfo,
    details: [
      'sellerName',
      'sellerTaxId',
      'sellerAddress',
      'sanitaryLicence',
      'supportPhone',
      'suggestionsEmail',
      'privacyEmail',
    ],
  },
};
