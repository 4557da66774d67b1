import {formatPhone} from '@patli/domain';
import type {Branch} from '@patli/domain/api';
import {Platform} from 'react-native';

/** A link for another app, and what to show in its place on a phone that has none. */
export type HandOff = {kind: 'call' | 'mail' | 'directions' | 'site'; url: string; shown: string};

export const callTo = (phone: string): HandOff => ({
  kind: 'call',
  url: `tel:${phone}`,
  shown: formatPhone(phone),
});

export const mailTo = (email: string, subject: string): HandOff => {
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  const url = `mailto:${recipient}?subject=${encodeURIComponent(subject)}`;
  return {kind: 'mail', url, shown: email};
};

/** The link has no starting point, so the maps app learns nothing from us of where the shopper is. */
export const directionsTo = ({lat, lng, address}: Branch): HandOff => ({
  kind: 'directions',
  url:
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`,
  shown: address || `${lat}, ${lng}`,
});

export const visitTo = (url: string): HandOff => ({kind: 'site', url, shown: url});
