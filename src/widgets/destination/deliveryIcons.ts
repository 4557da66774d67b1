import type {LucideIcon} from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import type {DeliveryKind} from '../../features/destination/useDeliveryPromise';

export const DELIVERY_ICONS: Record<DeliveryKind, LucideIcon> = {
  unknown: MapPin,
  asap: Zap,
  scheduled: CalendarClock,
  national: Truck,
};
