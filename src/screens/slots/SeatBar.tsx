import { ProgressBar } from '../../components/feedback/ProgressBar';
import type { SlotSeatsSchema } from '../../redux/api/generated-api';
import type { ColorName } from '../../themes/colors';

function getBarColor({ enrolledCount, capacity }: SlotSeatsSchema): ColorName {
  if (enrolledCount > capacity) {
    return 'dangerText';
  }
  return enrolledCount === capacity ? 'primaryText' : 'primary';
}

export function SeatBar({ slot }: { slot: SlotSeatsSchema }) {
  return (
    <ProgressBar
      fraction={slot.enrolledCount / slot.capacity}
      color={getBarColor(slot)}
    />
  );
}
