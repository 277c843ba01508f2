import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { createClosure } from '../../../test/scheduling';
import { ClosuresScreen } from './ClosuresScreen';

const CURRENT_CLOSURE = createClosure('2027-01-12', '2027-01-15');

async function openClosureEditor() {
  const putClosure = jest.fn(body => ({ ...CURRENT_CLOSURE, ...body }));
  mockApi({
    'GET /closures': { items: [CURRENT_CLOSURE] },
    'PUT /closures/closure-1': putClosure,
  });
  await renderScreen(ClosuresScreen, { profile: createProfile('admin') });
  fireEvent.press(await screen.findByLabelText('Edit closure'));
  return putClosure;
}

async function saveClosure() {
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText('Closure saved');
}

it('keeps the dates when only the reason is edited', async () => {
  const putClosure = await openClosureEditor();
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Snow');

  await saveClosure();

  expect(putClosure).toHaveBeenCalledWith({
    startsOn: '2027-01-12',
    endsOn: '2027-01-15',
    reason: 'Snow',
  });
});

it('disables a first day that has passed', async () => {
  await openClosureEditor();

  expect(screen.getByLabelText(/^First day closed/)).toBeDisabled();
});

it('offers an announcement after the dates change', async () => {
  await openClosureEditor();
  fireEvent.press(screen.getByLabelText(/^Last day closed/));
  fireEvent.press(screen.getByText('20'));

  await saveClosure();

  expect(screen.getByText('Tell the families?')).toBeOnTheScreen();
});

it('sends an idempotency key with a new closure', async () => {
  const postClosure = jest.fn().mockReturnValue(CURRENT_CLOSURE);
  mockApi({
    'GET /closures': { items: [CURRENT_CLOSURE] },
    'POST /closures': postClosure,
  });
  await renderScreen(ClosuresScreen, { profile: createProfile('admin') });
  await pressButton('Add a closure');
  fireEvent.press(screen.getByLabelText(/^First day closed/));
  fireEvent.press(screen.getByText('20'));

  await pressButton('Save');

  expect(postClosure.mock.lastCall[0]).toHaveProperty('idempotencyKey');
});
