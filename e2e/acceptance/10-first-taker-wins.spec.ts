import { expect, type Page, type Route } from '@playwright/test';
import { openTab, pressButton } from '../support/actions';
import { callApi, createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';
import { createShift } from '../team/helpers';

/** Taps Take and returns its request, held before it reaches the server. */
async function interceptTake(page: Page): Promise<Route> {
  const routes: Route[] = [];
  await page.route('**/cover-requests/*/take', route => routes.push(route));
  await openTab(page, 'Team');
  await pressButton(page, /^Take /);
  await expect.poll(() => routes).toHaveLength(1);
  return routes[0];
}

test('of two simultaneous takers, one gets the shift and the other sees "Already taken"', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const requester = center.accounts['Marcus Bell'];
  const shift = await createShift(center, requester);
  await callApi('POST /cover-requests', {
    account: requester,
    body: { shiftId: shift.id },
  });
  const pages = await Promise.all(
    ['Hannah Cho', 'Tomas Rivera'].map(name =>
      openDevice(center.accounts[name]),
    ),
  );

  const routes = await Promise.all(pages.map(interceptTake));
  await Promise.all(routes.map(route => route.continue()));

  const toasts = await Promise.all(
    pages.map(page => page.getByRole('alert').textContent()),
  );
  expect(toasts.sort()).toEqual(['Already taken', 'The shift is yours']);
});
