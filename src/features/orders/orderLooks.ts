import type {OrderStatus, PaymentMethod} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import type {LucideIcon} from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PackageX from 'lucide-react-native/icons/package-x';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Truck from 'lucide-react-native/icons/truck';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import type {Hue, Tone} from '../../shared/theme/palette';

type StatusLook = {icon: LucideIcon; tone: Tone; hue: Hue};

const STATUS_LOOKS: Record<OrderStatus, StatusLook> = {
  pending: {icon: Hourglass, tone: 'warning', hue: 'orange'},
  payment_failed: {icon: CircleAlert, tone: 'error', hue: 'red'},
  confirmed: {icon: Check, tone: 'info', hue: 'blue'},
  preparing: {icon: PackageOpen, tone: 'info', hue: 'blue'},
  out_for_delivery: {icon: Bike, tone: 'info', hue: 'blue'},
  delivered: {icon: PackageCheck, tone: 'success', hue: 'green'},
  cancelled: {icon: PackageX, tone: 'neutral', hue: 'indigo'},
};

export const statusLook = ({status, mode}: Order): StatusLook =>
  status === 'out_for_delivery' && mode === 'national'
    ? {...STATUS_LOOKS[status], icon: Truck}
    : STATUS_LOOKS[status];

export const PAYMENT_ICONS: Record<PaymentMethod, LucideIcon> = {
  card_online: CreditCard,
  cash_on_delivery: Banknote,
  card_on_delivery: SmartphoneNfc,
  voucher_on_delivery: WalletCards,
};
