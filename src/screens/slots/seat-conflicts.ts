import { z } from 'zod';
import { isApiError } from '../../utils/api-errors';

const seatCountsSchema = z.object({
  capacity: z.number(),
  enrolledCount: z.number(),
});

export type SeatCounts = z.infer<typeof seatCountsSchema>;

/** Returns the counts of a refusal that the admin can confirm. Rethrows any other error. */
export function parseSeatConflict(error: unknown): SeatCounts {
  const seatCounts =
    isApiError(error) && seatCountsSchema.safeParse(error.details).data;
  if (!seatCounts) {
    throw error;
  }
  return seatCounts;
}
