import {barcodeKey} from '@patli/domain';
import {useFocusEffect} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import {fetchByBarcode} from '../api/catalogueApi';
import {useOpenProduct} from '../api/productsApi';
import {usePostcode} from '../destination/useDestination';

/** After Back the same box is often still before the camera, and would open again at once. */
const SAME_CODE_PAUSE_MS = 2000;

export type BarcodeLookup = {
  /** The code last looked up, as it was read or typed. */
  code: string | undefined;
  isPending: boolean;
  error: Error | null;
  /** Takes each frame's code. The first is looked up, and the rest wait for Back or `reset`. */
  read: (code: string) => void;
  lookUp: (code: string) => void;
  reset: () => void;
};

/** Opens the product that has a barcode. */
export const useBarcodeLookup = (): BarcodeLookup => {
  const postcode = usePostcode();
  const openProduct = useOpenProduct();
  // Refs, because several frames can arrive before the next render.
  const takenKey = useRef<string | null>(null);
  const restingKey = useRef<string | null>(null);
  const {mutate, reset, variables, isPending, error} = useMutation({
    mutationFn: ({key}: {key: string; code: string}) => fetchByBarcode(key, postcode),
  });

  useFocusEffect(
    useCallback(() => {
      restingKey.current = takenKey.current;
      takenKey.current = null;
      const pause = setTimeout(() => (restingKey.current = null), SAME_CODE_PAUSE_MS);
      return () => clearTimeout(pause);
    }, []),
  );

  const lookUp = (code: string): void => {
    const key = barcodeKey(code);
    if (!key) return;
    takenKey.current = key;
    mutate({key, code}, {onSuccess: openProduct});
  };

  return {
    code: variables?.code,
    isPending,
    error,
    lookUp,
    read: code => {
      if (takenKey.current === null && barcodeKey(code) !== restingKey.current) lookUp(code);
    },
    reset: useCallback(() => {
      takenKey.current = null;
      reset();
    }, [reset]),
  };
};
