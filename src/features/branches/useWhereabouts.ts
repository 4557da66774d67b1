import {type Coordinates, locatePostcode} from '@patli/domain';
import {useEffect, useMemo, useState} from 'react';
import {useDevice} from '../../shared/native/DeviceContext';
import type {LocationResult} from '../../shared/native/deviceServices';
import {usePhoneSettings} from '../contact/usePhoneSettings';
import {usePostcode} from '../destination/useDestination';

type Fix = LocationResult | {status: 'locating'};

export type Whereabouts = {
  /** Where distances are measured from. */
  origin: Coordinates | null;
  /** Set while the origin is a postcode's, and so only approximate. */
  area: {postcode: string; locality: string} | null;
  status: Fix['status'];
  choosePostcode: (postcode: string) => void;
  locateAgain: () => void;
  openSettings: () => void;
};

/** A postcode typed here, else the phone's position, else the postcode that orders go to. */
export const useWhereabouts = (): Whereabouts => {
  const {locate} = useDevice();
  const deliveryPostcode = usePostcode();
  const [fix, setFix] = useState<Fix>({status: 'locating'});
  const [typed, setTyped] = useState<string | null>(null);
  const {status} = fix;

  useEffect(() => {
    if (status === 'locating') locate().then(setFix, () => setFix({status: 'unavailable'}));
  }, [status, locate]);

  const locateAgain = (): void => {
    setTyped(null);
    setFix({status: 'locating'});
  };

  const position = fix.status === 'found' ? fix.position : null;
  const postcode = typed ?? (position ? null : deliveryPostcode);
  const place = useMemo(() => (postcode ? locatePostcode(postcode) : null), [postcode]);
  return {
    origin: place ?? position,
    area: postcode && place ? {postcode, locality: place.city ?? place.state} : null,
    status,
    choosePostcode: setTyped,
    locateAgain,
    openSettings: usePhoneSettings(locateAgain),
  };
};
