import {expect} from '../support/fixtures.ts';
import {test} from './support/officeCapture.ts';

test('sign-in', ({office, capture}) =>
  capture('office-sign-in', 'login', text =>
    expect(office.button(text['signIn.action'])).toBeVisible(),
  ));

test('sign-in with a wrong password', ({office, capture}) =>
  capture('office-sign-in-error', 'login', async text => {
    await office.fill({
      [text['fields.email']]: 'mostrador@example.com',
      [text['fields.password']]: 'not the password',
    });
    await office.button(text['signIn.action']).click();
    await expect(office.text(text['errors.wrong_credentials'])).toBeVisible();
  }));

test('the expired-session dialog', ({office, capture}) =>
  capture('office-session-expired', 'coupons', async text => {
    await expect(office.row('SALUD10')).toBeVisible();
    await office.expireSession();
    await office.search('SALUD');
    await expect(office.dialog).toContainText(text['signIn.expiredText']);
  }));

test('My account', ({office, capture}) =>
  capture('office-account', 'account', text =>
    expect(office.button(text['account.signOut'])).toBeVisible(),
  ));

test("the tablet's menu", ({office, capture}) =>
  capture('office-menu', 'coupons', async text => {
    await office.page.setViewportSize({width: 768, height: 1024});
    await office.button(text['menu.title']).click();
    await expect(office.menuLink(text['account.title'])).toBeVisible();
  }));

test('an unknown address', ({office, capture}) =>
  capture('office-not-found', 'unknown', text =>
    expect(office.text(text['common.noPage'])).toBeVisible(),
  ));
