import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressLabel } from '../../../test/actions';
import { mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { MONDAY_SLOT } from '../../../test/scheduling';
import { AddSlotScreen } from './AddSlotScreen';

it('sends an idempotency key', async () => {
  const postBatch = jest.fn().mockReturnValue({ items: [MONDAY_SLOT] });
  mockApi({ 'GET /slots': { items: [] }, 'POST /slot-batches': postBatch });
  await renderScreen(AddSlotScreen, { profile: createProfile('admin') });
  fireEvent.changeText(screen.getByLabelText('Subject'), 'Math');
  await pressLabel('Monday');

  await pressButton('Add session');

  expect(postBatch.mock.lastCall[0]).toHaveProperty('idempotencyKey');
});
