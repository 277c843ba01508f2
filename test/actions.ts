import { act, fireEvent, screen } from '@testing-library/react-native';

const FLUSH_DURATION_MS = 100;

/** Advances the fake timers, and applies the renders that follow. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending requests and the renders that follow them finish. */
export function flushAsyncWork() {
  return advanceTime(FLUSH_DURATION_MS);
}

/** Presses the button named name, in the top sheet if one is open. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await flushAsyncWork();
}

/** Presses the only element that shows text, whatever its role. */
export async function pressText(text: string) {
  fireEvent.press(screen.getByText(text));
  await flushAsyncWork();
}

export async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await flushAsyncWork();
}
