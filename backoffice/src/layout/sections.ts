import {
  BadgePercent,
  Boxes,
  CalendarClock,
  ChartColumn,
  ClipboardList,
  FileUp,
  Gift,
  Headset,
  History,
  MapPinned,
  Pill,
  Store,
  Ticket,
} from 'lucide-react';

/** Each section's name is also its path, its messages' prefix and, for most, its API resource. */
export const SECTION_ICONS = {
  today: ChartColumn,
  orders: ClipboardList,
  products: Pill,
  stock: Boxes,
  imports: FileUp,
  offers: BadgePercent,
  coupons: Ticket,
  'reward-rules': Gift,
  branches: Store,
  zones: MapPinned,
  slots: CalendarClock,
  settings: Headset,
  audit: History,
};
export type Section = keyof typeof SECTION_ICONS;
export type ListSection = Exclude<Section, 'today' | 'imports' | 'settings'>;
export type FormSection = Exclude<ListSection, 'orders' | 'stock' | 'audit'>;

export const MENU = [
  {group: 'counter', sections: ['today', 'orders']},
  {group: 'catalogue', sections: ['products', 'stock', 'imports']},
  {group: 'promotions', sections: ['offers', 'coupons', 'reward-rules']},
  {group: 'shop', sections: ['branches', 'zones', 'slots', 'settings', 'audit']},
] as const;
