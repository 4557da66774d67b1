import type {CalendarDate, Coordinates, Language, OrderNotification} from '@patli/domain';
import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type Unsubscribe = () => void;
export type {Coordinates};

export type SecureStorage = {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
};

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export type CameraViewProps = {
  /** False turns the camera off. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Fires for every frame in which an EAN-13, UPC-A or EAN-8 code is read. */
  onCode: (code: string) => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
};

export type Scanner = {
  /** Asks the user when the system still allows asking. */
  requestAccess: () => Promise<CameraAccess>;
  CameraView: ComponentType<CameraViewProps>;
};

export type MapPin = Coordinates & {id: string; title: string};

export type PinMapProps = {
  pins: readonly MapPin[];
  /** The map frames these points, and moves when they change. */
  focus: readonly Coordinates[];
  /** Where the shopper is. */
  origin: Coordinates | null;
  selectedId: string | null;
  onSelect: (id: string) => void;
  style?: StyleProp<ViewStyle>;
};

export type LocationResult =
  {status: 'found'; position: Coordinates} | {status: 'denied' | 'unavailable'};

export type WebPageProps = {
  url: string;
  title: string;
  /** Lets the page use the camera and the microphone. */
  allowsCalls?: boolean;
  onLoad: () => void;
  onError: () => void;
  /** Text that the page passed to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (data: string) => void;
  style?: StyleProp<ViewStyle>;
};

/** Shown for as long as it is mounted. */
export type DayPickerProps = {
  value: CalendarDate;
  min: CalendarDate;
  max: CalendarDate;
  language: Language;
  label: string;
  onPick: (date: CalendarDate) => void;
  onDismiss: () => void;
};

export type Notifier = {
  requestPermission: () => Promise<boolean>;
  /** `channelName` is what Android's settings call order notifications. */
  display: (notification: OrderNotification, channelName: string) => Promise<void>;
  /** Also reports the notification that launched the app. */
  onOpen: (handler: (orderId: string) => void) => Unsubscribe;
  clearAll: () => Promise<void>;
};

export type PushService = {
  /** The address at which the server's push sender reaches this installation. */
  getToken: () => Promise<string>;
  /** Starts delivering the messages sent to `token`. */
  register: (token: string) => Promise<void>;
  onMessage: (handler: (notification: OrderNotification) => void) => Unsubscribe;
  displayLocal: Notifier['display'];
};

export type IdentityCredential = {
  idToken: string;
  nonce?: string;
  authorizationCode?: string;
  name?: string;
};

export type IdentityProvider = {
  /** Null when the user backs out. */
  signIn: () => Promise<IdentityCredential | null>;
};

export type Links = {
  /** False when no app on the phone takes the link. */
  open: (url: string) => Promise<boolean>;
  openSettings: () => Promise<void>;
};

/** Everything the app needs from the phone. Each entry point hands in its own set. */
export type DeviceServices = {
  secureStorage: SecureStorage;
  scanner: Scanner;
  PinMap: ComponentType<PinMapProps>;
  locate: () => Promise<LocationResult>;
  WebPage: ComponentType<WebPageProps>;
  DayPicker: ComponentType<DayPickerProps>;
  notifier: Notifier;
  /** Without one, notifications come from socket events alone. */
  push: PushService | null;
  /** Null where the build or the platform has no such sign-in. */
  apple: IdentityProvider | null;
  google: IdentityProvider | null;
  links: Links;
  watchConnection: (handler: (isConnected: boolean) => void) => Unsubscribe;
  reportCrash: (error: Error) => void;
};
