import {type ReactNode, useDeferredValue} from 'react';

/** Mounts `children` after the first paint. It is for content that starts outside the viewport. */
export const DeferredContent = ({children}: {children: ReactNode}): ReactNode => {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
};
