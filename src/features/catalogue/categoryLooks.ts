import type {Category} from '@patli/domain';
import type {LucideIcon} from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Citrus from 'lucide-react-native/icons/citrus';
import Droplets from 'lucide-react-native/icons/droplets';
import Leaf from 'lucide-react-native/icons/leaf';
import Pill from 'lucide-react-native/icons/pill';
import SoapDispenser from 'lucide-react-native/icons/soap-dispenser-droplet';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {Hue} from '../../shared/theme/palette';
import type {BadgeShape} from '../../shared/ui/IconBadge';

export const CATEGORY_LOOKS: Record<Category, {icon: LucideIcon; hue: Hue; shape: BadgeShape}> = {
  medicine: {icon: Pill, hue: 'blue', shape: 'square'},
  natural: {icon: Leaf, hue: 'green', shape: 'leaf'},
  skincare: {icon: Droplets, hue: 'orange', shape: 'circle'},
  dermocosmetic: {icon: Sparkles, hue: 'pink', shape: 'drop'},
  vitamin: {icon: Citrus, hue: 'yellow', shape: 'square'},
  baby: {icon: Baby, hue: 'teal', shape: 'drop'},
  personal_care: {icon: SoapDispenser, hue: 'indigo', shape: 'petal'},
};
