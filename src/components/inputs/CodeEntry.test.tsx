import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, pressText } from '../../../test/actions';
import { renderComponent } from '../../../test/render';
import { CodeEntry } from './CodeEntry';

function renderCodeEntry() {
  const handlers = {
    onSubmit: jest.fn(),
    onResend: jest.fn().mockResolvedValue({ resendAfterSeconds: 30 }),
  };
  renderComponent(<CodeEntry resendAfterSeconds={30} {...handlers} />);
  return handlers;
}

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await flushAsyncWork();
}

it.each([
  '730518',
  '730 518',
  '730518 is your Deskbell code. It expires in 10 minutes.',
])('submits the code in "%s"', async text => {
  const { onSubmit } = renderCodeEntry();

  await enterCode(text);

  expect(onSubmit.mock.calls).toEqual([['730518']]);
});

it.each([
  [
    'invalid_code',
    { attemptsRemaining: 4 },
    'That code isn’t right. 4 tries left.',
  ],
  [
    'invalid_code',
    { attemptsRemaining: 0 },
    'Too many wrong tries for that code. Send a new one.',
  ],
  ['code_expired', {}, 'That code has expired. Send a new one.'],
  [
    'rate_limited',
    { retryAfterSeconds: 3600 },
    'Too many tries. Try again in 1 hour.',
  ],
])('explains %s with %j', async (code, details, expectedMessage) => {
  renderCodeEntry().onSubmit.mockRejectedValue({ code, details });

  await enterCode('730518');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('retries the same code after the server was unreachable', async () => {
  const { onSubmit } = renderCodeEntry();
  onSubmit.mockRejectedValueOnce({ code: 'server_unreachable', details: {} });
  await enterCode('730518');

  await pressText('Try again');

  expect(onSubmit.mock.calls).toEqual([['730518'], ['730518']]);
});

it('offers a new code when the countdown ends', async () => {
  const { onResend } = renderCodeEntry();
  act(() => jest.advanceTimersByTime(30_000));

  await pressText('Send a new code');

  expect(onResend).toHaveBeenCalledTimes(1);
});
