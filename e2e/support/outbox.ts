import {expect} from '@playwright/test';

/** The reset code in the newest e-mail to an address, once `count` of them have been sent. */
export const mailedCode = async (shop, to: string, count = 1) => {
  const mails = async () => (await shop.guest.get('/dev/outbox', {to})).items;
  await expect.poll(mails).toHaveLength(count);
  return /\d{6}/.exec((await mails())[0].text)[0];
};
