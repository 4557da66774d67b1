import {type ReactNode, useEffect, useEffectEvent, useRef, useState} from 'react';
import {View} from 'react-native';
import type {WebPageProps} from '../../src/shared/native/deviceServices';

/** A framed page has no `window.ReactNativeWebView`: it calls `window.parent.postMessage`. */
export const FramePage = ({
  url,
  title,
  allowsCalls,
  onLoad,
  onError,
  onMessage,
  style,
}: WebPageProps): ReactNode => {
  const frame = useRef<HTMLIFrameElement>(null);
  const [reachedUrl, setReachedUrl] = useState<string>();
  const fail = useEffectEvent(onError);
  const relay = useEffectEvent(({source, data}: MessageEvent<unknown>) => {
    if (source === frame.current?.contentWindow && typeof data === 'string') onMessage?.(data);
  });

  useEffect(() => {
    const visit = new AbortController();
    const {signal} = visit;
    window.addEventListener('message', event => relay(event), {signal});
    // A frame reports `load` even for an error page, so the address is tried first.
    void fetch(url, {method: 'HEAD', mode: 'no-cors', signal})
      .then(
        response => response.ok || response.type === 'opaque',
        () => false,
      )
      .then(isReached => {
        if (signal.aborted) return;
        if (isReached) setReachedUrl(url);
        else fail();
      });
    return () => visit.abort();
  }, [url]);

  return (
    <View style={[styles.page, style]}>
      {reachedUrl === url && (
        <iframe
          ref={frame}
          src={url}
          title={title}
          allow={allowsCalls ? 'camera; microphone' : undefined}
          onLoad={onLoad}
          style={styles.frame}
        />
      )}
    </View>
  );
};

const styles = {page: {flex: 1}, frame: {flex: 1, width: '100%', border: 0}};
