import { expect } from '@playwright/test';
import { openTab } from '../support/actions';
import { callApi, createDemoCenter } from '../support/api';
import { test } from '../support/fixtures';

test('a replayed event leaves one attendance record', async ({
  openDevice,
}) => {
  const center = await createDemoCenter();
  const desk = await openDevice(center.accounts['Tomas Rivera']);
  // The server gets the first request, but its response is lost, so the desk replays the event.
  await desk.route(
    '**/attendance/events',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const replayResponse = desk.waitForResponse('**/attendance/events');

  await openTab(desk, 'Desk');
  await desk
    .getByRole('button', { name: /Maya Okafor/ })
    .last()
    .click();

  const { results } = await (await replayResponse).json();
  const history = await callApi(
    `GET /students/${center.studentIds['Maya Okafor']}/attendance`,
    {
      account: center.admin,
    },
  );
  expect(results).toMatchObject([{ status: 'duplicate' }]);
  expect(history.items).toMatchObject([{ status: 'checked_in' }]);
});
