import { z } from 'zod';
import type { StorageService } from '../storage/storage-service';

const FORMAT_VERSION = 1;

const eventBodySchema = z.object({
  clientEventId: z.string(),
  type: z.enum(['check_in', 'check_out', 'pick_up', 'mark_absent', 'undo']),
  studentId: z.string(),
  at: z.string(),
  recordedById: z.string(),
  note: z.string().optional(),
  targetEventId: z.string().optional(),
  isNewVisit: z.boolean().optional(),
  slotId: z.string().optional(),
  collector: z
    .object({
      type: z.enum(['guardian', 'contact', 'other', 'alone']),
      name: z.string().optional(),
    })
    .optional(),
  isRestrictionAcknowledged: z.boolean().optional(),
});

const queuedEventSchema = z.object({
  /** What the server receives. The other fields stay on the device. */
  body: eventBodySchema,
  /** The date of the attendance that the event changes. */
  date: z.string(),
  studentName: z.string(),
  recordedByName: z.string(),
  tries: z.number(),
});

const rejectedEventSchema = queuedEventSchema.extend({ code: z.string() });

const eventQueueSchema = z.object({
  pendingEvents: z.array(queuedEventSchema),
  rejectedEvents: z.array(rejectedEventSchema),
  lastEventTimeMs: z.number(),
  /** Set when a stored queue could not be parsed, until staff dismiss the notice. */
  hasUnreadableEvents: z.boolean().default(false),
});

const storedQueueSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  queue: eventQueueSchema,
});

export type EventBody = z.infer<typeof eventBodySchema>;
export type QueuedEvent = z.infer<typeof queuedEventSchema>;
export type RejectedEvent = z.infer<typeof rejectedEventSchema>;
export type EventQueue = z.infer<typeof eventQueueSchema>;

export const EMPTY_EVENT_QUEUE: EventQueue = {
  pendingEvents: [],
  rejectedEvents: [],
  lastEventTimeMs: 0,
  hasUnreadableEvents: false,
};

function getStorageKey(centerId: string): string {
  return `event-queue:${centerId}`;
}

export function readEventQueue(
  storage: StorageService,
  centerId: string,
): EventQueue {
  const storageKey = getStorageKey(centerId);
  const storedText = storage.getItem(storageKey);
  if (storedText === null) {
    return EMPTY_EVENT_QUEUE;
  }
  try {
    return storedQueueSchema.parse(JSON.parse(storedText)).queue;
  } catch {
    // The next write would destroy a queue in an unknown format, so it moves to its own key.
    storage.setItem(`${storageKey}:unreadable:${Date.now()}`, storedText);
    const queue = { ...EMPTY_EVENT_QUEUE, hasUnreadableEvents: true };
    writeEventQueue(storage, centerId, queue);
    return queue;
  }
}

export function writeEventQueue(
  storage: StorageService,
  centerId: string,
  queue: EventQueue,
): void {
  storage.setItem(
    getStorageKey(centerId),
    JSON.stringify({ version: FORMAT_VERSION, queue }),
  );
}
