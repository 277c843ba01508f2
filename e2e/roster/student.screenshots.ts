import type { Page } from '@playwright/test';
import { pressButton } from '../support/actions';
import { callApi, cancelSubscription, createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { fillField, openStudent, openStudents } from './roster-actions';

async function waitForToastExpiry(page: Page, text: string) {
  const toast = page.getByRole('alert').getByText(text);
  await toast.waitFor();
  await toast.waitFor({ state: 'detached' });
}

test('student and invites', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter('full')).admin);
  await openStudent(page, 'Isla McKay');
  await captureScreen(page, 'roster/student');

  await pressButton(page, 'Invite Callum McKay');
  await waitForToastExpiry(page, 'can sign in');
  await pressButton(page, 'Revoke Fiona McKay');
  await captureScreen(page, 'roster/revoke');

  await pressButton(page, 'Revoke access');
  await waitForToastExpiry(page, 'is revoked');
  await captureScreen(page, 'roster/student-revoked-unsent');

  await page
    .getByRole('button', { name: 'Delete student' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster/student-actions');
  await pressButton(page, 'Delete student');
  await captureScreen(page, 'roster/delete');

  await pressButton(page, 'Mark inactive instead');
  await waitForToastExpiry(page, 'is inactive');
  await page
    .getByRole('heading', { name: 'Isla McKay' })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster/student-inactive');
});

test('student with long names and a failed invite, for the desk', async ({
  openDevice,
}) => {
  const { admin, accounts, unusedPhones } = await createDemoCenter();
  const name = 'Alexandria Montgomery-Featherstonehaugh';
  const email = 'wilhelmina.montgomery@example.com';
  const { guardians } = await callApi('POST /students', {
    account: admin,
    body: {
      name,
      guardians: [
        {
          name: 'Wilhelmina Montgomery-Featherstonehaugh',
          phone: unusedPhones[0],
          email,
        },
        {
          name: 'Bartholomew Montgomery-Featherstonehaugh',
          phone: unusedPhones[1],
        },
      ],
    },
  });
  await callApi('PUT /dev/delivery-failure', {
    body: { recipient: email, failure: 'permanent' },
  });
  await callApi(`POST /guardians/${guardians[0].id}/invite`, {
    account: admin,
  });
  const page = await openDevice(accounts['Tomas Rivera']);
  await openStudent(page, name);
  await page.getByText('didn’t go through').waitFor();
  await captureScreen(page, 'roster/student-failed-invite');
});

test('read-only student', async ({ openDevice }) => {
  const { admin } = await createDemoCenter();
  await cancelSubscription(admin);
  const page = await openDevice(admin);
  await openStudent(page, 'Maya Okafor');
  await captureScreen(page, 'roster/student-read-only');
});

test('add a student', async ({ openDevice }) => {
  const { admin, accounts } = await createDemoCenter();
  const page = await openDevice(admin);
  await openStudents(page);
  await pressButton(page, 'Add student');
  await captureScreen(page, 'roster/add-student');

  await fillField(page, 'Email', 'dana@');
  await pressButton(page, 'Add student');
  await page.getByText('Enter the student’s name.').waitFor();
  await captureScreen(page, 'roster/add-student-errors');

  await fillField(page, 'Student’s name', 'Nia Okafor');
  await fillField(page, 'Parent’s name', 'Dana');
  await fillField(page, 'Mobile number', accounts['Dana Okafor'].identifier);
  await fillField(page, 'Email', '');
  await pressButton(page, 'Add student');
  await page.getByText('This number is already here').waitFor();
  await captureScreen(page, 'roster/link-guardian');

  await pressButton(page, 'Yes, link them');
  await waitForToastExpiry(page, 'is added');
  await pressButton(page, 'Add a sibling');
  await captureScreen(page, 'roster/add-sibling');
});

test('edit a student and a guardian', async ({ openDevice }) => {
  const { admin, unusedPhones } = await createDemoCenter();
  const page = await openDevice(admin);
  await openStudent(page, 'Maya Okafor');
  await pressButton(page, 'Add parent');
  await captureScreen(page, 'roster/add-guardian');

  await pressButton(page, 'Back');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'roster/edit-student');

  await pressButton(page, /Dana Okafor/);
  await captureScreen(page, 'roster/edit-guardian');

  await fillField(page, 'Mobile number', unusedPhones[0]);
  await pressButton(page, 'Save');
  await page.getByText('Change Dana’s number?').waitFor();
  await captureScreen(page, 'roster/change-phone');

  await pressButton(page, 'Change number');
  await waitForToastExpiry(page, 'Changes saved');
  await pressButton(page, /Chidi Okafor/);
  await pressButton(page, 'Remove as Maya’s parent');
  await captureScreen(page, 'roster/unlink-guardian');
});

test('pickup and health', async ({ openDevice }) => {
  const page = await openDevice((await createDemoCenter()).admin);
  await openStudent(page, 'Maya Okafor');
  await pressButton(page, /1 other person may pick up/);
  await captureScreen(page, 'roster/pickup-safety');

  await pressButton(page, 'Add pickup contact');
  await fillField(page, 'Name', 'Grace Adeyemi');
  await captureScreen(page, 'roster/pickup-contact');

  await pressButton(page, 'Save');
  await waitForToastExpiry(page, 'Changes saved');
  await pressButton(page, /^Pickup restriction/);
  await captureScreen(page, 'roster/restriction');

  await pressButton(page, 'Save');
  await pressButton(page, 'Revoke Chidi Okafor');
  await pressButton(page, 'Revoke access');
  await waitForToastExpiry(page, 'is revoked');
  await captureScreen(page, 'roster/restriction-revoke-offer');
});
