import { expect } from '@playwright/test';
import { pressButton } from '../support/actions';
import {
  callApi,
  createDemoCenter,
  DEMO_PIN,
  fetchSentCode,
  type DemoCenter,
} from '../support/api';
import { test } from '../support/fixtures';
import { getGuardianCard, openStudent } from './roster-actions';

async function fetchPendingGuardian(center: DemoCenter) {
  const { items } = await callApi('GET /students', { account: center.admin });
  return items
    .flatMap(student => student.guardians)
    .find(guardian => guardian.inviteStatus === 'pending');
}

test('the guardian’s row turns to Accepted when they sign in', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const { name, phone } = await fetchPendingGuardian(center);
  const page = await openDevice(center.admin);
  await openStudent(page, 'Isla McKay');

  await callApi('POST /auth/code', { body: { phone } });
  const code = await fetchSentCode(phone);
  const account = await callApi('POST /auth/verify', { body: { phone, code } });
  await callApi('POST /auth/pin', { account, body: { pin: DEMO_PIN } });

  await expect(getGuardianCard(page, name)).toContainText('Accepted');
});

test('the guardian’s row reports an email that failed after the resend', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const { name, email } = await fetchPendingGuardian(center);
  await callApi('PUT /dev/delivery-failure', {
    body: { recipient: email, failure: 'permanent' },
  });
  const page = await openDevice(center.admin);
  await openStudent(page, 'Isla McKay');

  await pressButton(page, 'Resend');

  await expect(getGuardianCard(page, name)).toContainText('didn’t go through');
});
