import type {Links} from '../../src/shared/native/deviceServices';
import {showBanner} from './banner';

/** Listeners of `patli:link` see each link, and cancel the event to act as a phone with no app for it. */
const open = async (url: string): Promise<boolean> => {
  const event = new CustomEvent('patli:link', {detail: url, cancelable: true});
  if (!window.dispatchEvent(event)) return false;
  showBanner({
    testId: 'opened-link',
    title: 'A phone would open',
    body: url,
    onTap: () => window.open(url, '_blank', 'noopener'),
  });
  return true;
};

export const browserLinks: Links = {
  open,
  openSettings: async () => {
    await open('app-settings:');
  },
};
