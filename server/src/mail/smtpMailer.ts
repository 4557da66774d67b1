import {createTransport} from 'nodemailer';
import type {Mailer} from './mailer.ts';

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport(url, {from});
  return {
    send: async mail => {
      await transport.sendMail(mail).catch(({code, responseCode = ''}) => {
        // The mail server's own words quote the recipient, and this error is logged.
        throw new Error(`SMTP failed: ${code} ${responseCode}`);
      });
    },
  };
};
