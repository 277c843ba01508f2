import { expect } from '@playwright/test';
import {
  createSlot,
  deleteAllSlots,
  getSwitchOptions,
} from '../schedule/schedule-actions';
import { openTab, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

const [MONDAY, TUESDAY, THURSDAY] = [1, 2, 4];

test('switch options list only the slot with a free seat', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  await deleteAllSlots(center);
  await createSlot(center, MONDAY, ['Theo Lindqvist']);
  await createSlot(center, TUESDAY, [
    'Maya Okafor',
    'Leo Okafor',
    'Eli Brandt',
    'Zoe Tran',
  ]);
  await createSlot(center, THURSDAY, ['Omar Haddad', 'Isla McKay']);
  const page = await openDevice(center.accounts['Karin Lindqvist']);

  await openTab(page, 'Schedule');
  await pressButton(page, 'Request switch');

  await expect(getSwitchOptions(page)).toHaveText([/Thursdays.*2 seats/]);
});
