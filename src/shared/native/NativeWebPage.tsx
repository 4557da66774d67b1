import type {ReactNode} from 'react';
import {WebView, type WebViewMessageEvent} from 'react-native-webview';
import type {WebPageProps} from './deviceServices';
import {phoneLinks} from './phoneLinks';

type NativeWebPageProps = WebPageProps & {
  /** Lets `url` and the rest of its origin load over plain HTTP. */
  allowsHttp?: boolean;
};

const SHOWN_IN_PAGE = /^(https|about|blob):/i;
const HANDED_TO_PHONE = /^(tel|mailto):/i;
/** The library hands whatever is not on this list to other apps, unchecked. */
const EVERY_ORIGIN = ['*'];

const originOf = (url: string): string => url.split(/[/?#]/, 3).join('/').toLowerCase();

export const NativeWebPage = ({
  url,
  title,
  allowsCalls = false,
  allowsHttp = false,
  onLoad,
  onError,
  onMessage,
  style,
}: NativeWebPageProps): ReactNode => {
  const isOwn = (address: string): boolean => originOf(address) === originOf(url);
  const relay = ({nativeEvent}: WebViewMessageEvent): void => {
    if (isOwn(nativeEvent.url)) onMessage?.(nativeEvent.data);
  };
  return (
    <WebView
      source={{uri: url}}
      accessibilityLabel={title}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={request => {
        if (HANDED_TO_PHONE.test(request.url)) void phoneLinks.open(request.url);
        if (SHOWN_IN_PAGE.test(request.url)) return true;
        if (!isOwn(request.url)) return false;
        if (!allowsHttp) onError();
        return allowsHttp;
      }}
      onOpenWindow={({nativeEvent: {targetUrl}}) => {
        if (targetUrl.startsWith('https:') || HANDED_TO_PHONE.test(targetUrl))
          void phoneLinks.open(targetUrl);
      }}
      onMessage={onMessage ? relay : undefined}
      allowsInlineMediaPlayback={allowsCalls}
      mediaPlaybackRequiresUserAction={!allowsCalls}
      mediaCapturePermissionGrantType={allowsCalls ? 'grantIfSameHostElsePrompt' : 'deny'}
      onLoad={onLoad}
      onError={event => {
        // Keeps the library's own error page, which is in English, from showing.
        event.preventDefault();
        onError();
      }}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      containerStyle={style}
    />
  );
};
