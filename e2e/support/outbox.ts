import {expect} from '@playwright/test';
import {fill, NEW_PASSWORD, press} from './accountForms.ts';

/** The reset code in the newest e-mail to an address, once `count` of them have been sent. */
export const mailedCode = async (shop, to: string, count = 1) => {
  const mails = async () => (await shop.guest.get('/dev/outbox', {to})).items;
  await expect.poll(mails).toHaveLength(count);
  return /\d{6}/.exec((await mails())[0].text)[0];
};

export const resetPassword = async (page, shop, email: string) => {
  await press(page, 'Send code');
  await fill(page, {Code: await mailedCode(shop, email), 'New password': NEW_PASSWORD});
  await press(page, 'Save password');
};
