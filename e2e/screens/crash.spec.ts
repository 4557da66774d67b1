import {openBranches} from '../support/branchesScreen.ts';
import {expect} from '../support/fixtures.ts';
import {stubResponse} from '../support/network.ts';
import {test} from './support/capture.ts';

test('The crash screen', async ({app, page, capture, consoleProblems}) => {
  await stubResponse(page, '**/branches', {json: {items: [null], total: 1, page: 1}});
  await openBranches(app);
  await expect(app.heading('Something went wrong')).toBeVisible();
  await capture('crash');
  expect(consoleProblems.splice(0)).toContainEqual(expect.stringContaining('Crash report'));
});
