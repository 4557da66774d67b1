import type {Notifier} from '../../src/shared/native/deviceServices';
import {showBanner} from './banner';

export const createBannerNotifier = (): Notifier => {
  const handlers = new Set<(orderId: string) => void>();
  const tray: HTMLElement[] = [];
  return {
    requestPermission: async () => true,
    display: async ({title, body, orderId}) => {
      const onTap = (): void => handlers.forEach(handler => handler(orderId));
      tray.forEach(banner => (banner.hidden = true));
      tray.push(showBanner({testId: 'notification', title, body, onTap}));
    },
    onOpen: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    clearAll: async () => tray.splice(0).forEach(banner => banner.remove()),
  };
};
