import {isPostcode, locatePostcode} from '@patli/domain';
import type {FormikContextType} from 'formik';
import {useEffect, useRef} from 'react';
import {usePostcodeInfo} from '../api/zonesApi';
import type {AddressValues} from './addressValues';

/**
 * Fills in what the postcode tells: always its state, and its city and only neighbourhood unless
 * the shopper typed their own. Returns what it suggests.
 */
export const usePostcodeFill = ({
  values: {postcode},
  initialValues: saved,
  setValues,
}: FormikContextType<AddressValues>): Partial<AddressValues> => {
  const info = usePostcodeInfo(postcode).data;
  const place = locatePostcode(postcode);
  const [only = '', another] = info?.neighbourhoods ?? [];
  const {state, city, neighbourhood} =
    saved.state && postcode === saved.postcode
      ? saved
      : {
          state: place?.state ?? '',
          city: info?.city ?? place?.city ?? '',
          neighbourhood: another ? '' : only,
        };

  const isComplete = isPostcode(postcode);
  const lastFilled = useRef({state: '', city: '', neighbourhood: ''});
  useEffect(() => {
    if (!isComplete) return;
    const before = lastFilled.current;
    const now = (lastFilled.current = {state, city, neighbourhood});
    void setValues(values => {
      const unlessTyped = (name: keyof typeof now): string =>
        values[name] === '' || values[name] === before[name] ? now[name] : values[name];
      return {
        ...values,
        state: state || unlessTyped('state'),
        city: unlessTyped('city'),
        neighbourhood: unlessTyped('neighbourhood'),
      };
    });
  }, [isComplete, state, city, neighbourhood, setValues]);

  return {state, city, neighbourhood};
};
