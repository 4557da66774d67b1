import {render} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {NativeWebPage} from '../NativeWebPage';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const showPage = props =>
  render(<NativeWebPage url="https://pay.example.com/form?order=1" {...props} />).root.props;

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

test.each([
  ['https://bank.example.com/verify', {loads: true, leaves: false}],
  ['about:blank', {loads: true, leaves: false}],
  ['http://pay.example.com/form', {loads: false, leaves: false}],
  ['file:///page.html', {loads: false, leaves: false}],
  ['intent://scan', {loads: false, leaves: false}],
  ['tel:+528000000000', {loads: false, leaves: true}],
  ['mailto:hola@example.com', {loads: false, leaves: true}],
])('going to %s: %j', (url, {loads, leaves}) => {
  expect(showPage().onShouldStartLoadWithRequest({url})).toBe(loads);
  expect(Linking.openURL.mock.calls).toEqual(leaves ? [[url]] : []);
});

test('a first page over plain HTTP fails to load', () => {
  const url = 'http://192.0.2.1/form';
  const onError = jest.fn();
  expect(showPage({url, onError}).onShouldStartLoadWithRequest({url})).toBe(false);
  expect(onError).toHaveBeenCalledTimes(1);
});

test('allowsHttp lets a first page load over plain HTTP', () => {
  const url = 'http://localhost:3000/form';
  expect(showPage({url, allowsHttp: true}).onShouldStartLoadWithRequest({url})).toBe(true);
});

test('a new window opens in the browser, but never in another app', () => {
  const {onOpenWindow} = showPage();
  onOpenWindow({nativeEvent: {targetUrl: 'intent://scan'}});
  onOpenWindow({nativeEvent: {targetUrl: 'https://example.com/terms'}});
  expect(Linking.openURL.mock.calls).toEqual([['https://example.com/terms']]);
});

test.each([
  ['https://pay.example.com/done', true],
  ['https://pay.example.com', true],
  ['https://pay.example.com.example.org/', false],
  ['https://pay.example.com@example.org/', false],
])('a message from %s is relayed: %s', (url, isRelayed) => {
  const onMessage = jest.fn();
  showPage({onMessage}).onMessage({nativeEvent: {url, data: 'hello'}});
  expect(onMessage.mock.calls).toEqual(isRelayed ? [['hello']] : []);
});

test.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s is a failure to load',
  event => {
    const onError = jest.fn();
    showPage({onError})[event]({nativeEvent: {}, preventDefault: jest.fn()});
    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test('only a call may capture and play by itself', () => {
  expect(showPage()).toMatchObject({
    mediaCapturePermissionGrantType: 'deny',
    mediaPlaybackRequiresUserAction: true,
  });
  expect(showPage({allowsCalls: true})).toMatchObject({
    mediaCapturePermissionGrantType: 'grantIfSameHostElsePrompt',
    mediaPlaybackRequiresUserAction: false,
    allowsInlineMediaPlayback: true,
  });
});
