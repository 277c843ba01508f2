export const PIN_LENGTH = 6;

const DIGIT_SEQUENCES = ['01234567890', '09876543210'];

/** Returns why the server would refuse pin, so that the app can say so before it is typed twice. */
export function findPinWeakness(pin: string): 'repeated' | 'sequence' | null {
  if (new Set(pin).size === 1) {
    return 'repeated';
  }
  return DIGIT_SEQUENCES.some(sequence => sequence.includes(pin))
    ? 'sequence'
    : null;
}
