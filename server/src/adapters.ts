import type {Clock} from './clock.ts';
import type {IdentityProviders} from './identity/identityProviders.ts';
import type {Mailer} from './mail/mailer.ts';
import type {PushSender} from './notifications/pushSender.ts';
import type {CardProcessor} from './payments/cardProcessor.ts';

/** The outside world, as an entry point hands it in. A feature whose adapter is null is not offered. */
export abstract class Adapters {
  abstract clock: Clock;
  abstract cardProcessor: CardProcessor | null;
  abstract pushSender: PushSender | null;
  abstract mailer: Mailer | null;
  abstract identityProviders: IdentityProviders;
}
