import type {OrderNotification} from '@patli/domain';

export type PushSender = {
  /** Rejects to be retried. `gone` says that the token will never work again. */
  send: (
    target: {token: string; platform: string},
    notification: OrderNotification,
  ) => Promise<'sent' | 'gone'>;
};
