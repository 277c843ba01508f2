import type { Page } from '@playwright/test';
import { pressButton } from '../support/actions';
import { callApi, type DemoCenter } from '../support/api';

/** Locates the student's row on Desk or Today. */
export function getStudentRow(page: Page, studentName: string) {
  return page.getByRole('button', { name: new RegExp(`^${studentName}`) });
}

/** Finds the student on Desk and taps their row. */
export async function tapStudent(page: Page, studentName: string) {
  await page
    .getByRole('textbox', { name: 'Search students' })
    .fill(studentName);
  await getStudentRow(page, studentName).click();
}

export async function checkOutStudent(
  page: Page,
  studentName: string,
  note: string,
) {
  await tapStudent(page, studentName);
  await page.getByRole('textbox', { name: 'Note for the family' }).fill(note);
  await pressButton(page, 'Ready for pickup');
}

export async function listVisits(center: DemoCenter, studentName: string) {
  const { items } = await callApi(
    `GET /students/${center.studentIds[studentName]}/attendance`,
    {
      account: center.admin,
    },
  );
  return items;
}

export async function endTrial(center: DemoCenter) {
  await callApi('PUT /dev/subscription', {
    account: center.admin,
    body: {
      status: 'trialing',
      trialEndsAt: new Date(Date.now() - 60_000).toISOString(),
    },
  });
}
