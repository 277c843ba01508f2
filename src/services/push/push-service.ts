import { z } from 'zod';

export const pushMessageSchema = z.object({
  userId: z.string(),
  category: z.enum([
    'check_in',
    'pickup',
    'message',
    'announcement',
    'schedule',
  ]),
  payload: z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    centerId: z.string(),
    target: z.string(),
    targetId: z.string().nullable(),
  }),
});

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type PushCategory = PushMessage['category'];
export type PushPayload = PushMessage['payload'];
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Asks for permission to show notifications on this device. */
  register(): Promise<PushPermission>;
  getPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** Shows a notification on this device. Resolves to whether it was displayed. */
  send(
    userId: string,
    category: PushCategory,
    payload: PushPayload,
  ): Promise<boolean>;
  /** Calls listener for each notification that the user taps, also one that started the app. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Removes this app's notifications from the device. */
  clearMessages(): Promise<void>;
}
