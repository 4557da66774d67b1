import {createPrivateKey} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import type {Adapters} from './adapters.ts';
import {commaList, type Environment, parseEnvironment} from './environment.ts';
import {createAppleProvider} from './identity/appleProvider.ts';
import {createGoogleProvider} from './identity/googleProvider.ts';
import {createSmtpMailer} from './mail/smtpMailer.ts';

const mailSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an address such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z.string('must be a sender such as "Patli <hola@example.com>"').includes('@'),
});

const appleValue = z.string('is needed with the other APPLE_ settings');
const appleSchema = z.object({
  APPLE_CLIENT_ID: appleValue,
  APPLE_TEAM_ID: appleValue,
  APPLE_KEY_ID: appleValue,
  APPLE_KEY_FILE: appleValue.transform((path, context) => {
    try {
      return createPrivateKey(readFileSync(path));
    } catch {
      context.addIssue('must be the path of a readable .p8 key');
      return z.NEVER;
    }
  }),
});

const googleSchema = z.object({GOOGLE_CLIENT_IDS: commaList});

/** The services that the environment names. Settings that belong together come all or none. */
export const productionAdapters = (environment: Environment): Adapters => {
  const group = <Schema extends z.ZodObject>(schema: Schema): z.output<Schema> | null =>
    Object.keys(schema.shape).some(name => environment[name])
      ? parseEnvironment(schema, environment)
      : null;
  const mail = group(mailSchema);
  const apple = group(appleSchema);
  const google = group(googleSchema);

  return {
    clock: {now: Date.now},
    cardProcessor: null,
    pushSender: null,
    mailer: mail && createSmtpMailer(mail.SMTP_URL, mail.MAIL_FROM),
    identityProviders: {
      apple:
        apple &&
        createAppleProvider({
          clientId: apple.APPLE_CLIENT_ID,
          teamId: apple.APPLE_TEAM_ID,
          keyId: apple.APPLE_KEY_ID,
          privateKey: apple.APPLE_KEY_FILE,
        }),
      google: google && createGoogleProvider(google.GOOGLE_CLIENT_IDS),
    },
  };
};
