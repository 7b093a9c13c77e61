import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('menus', async ({ phone, agency }) => {
  await phone.signIn(agency.admin, agency);
  await phone.openTab('More');
  await captureScreen(phone, 'navigation-more');

  await phone.tapButton(phone.t('addMenu.title'));
  await captureScreen(phone, 'navigation-add-menu');
});
