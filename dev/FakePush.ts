import type {
  PushCategory,
  PushMessage,
  PushPayload,
  PushPermission,
  PushService,
} from '../src/services/push/push-service';

type Listener = (message: PushMessage) => void;

function addListener(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Records sends in memory. DevApp draws them as banners, and a tap delivers one to the app. */
export class FakePush implements PushService {
  readonly sentMessages: PushMessage[] = [];
  private readonly sendListeners = new Set<Listener>();
  private readonly messageListeners = new Set<Listener>();

  constructor(private permission: PushPermission = 'granted') {}

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async register(): Promise<PushPermission> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.permission = 'granted';
  }

  async send(
    userId: string,
    category: PushCategory,
    payload: PushPayload,
  ): Promise<boolean> {
    if (this.permission !== 'granted') {
      return false;
    }
    const message = { userId, category, payload };
    this.sentMessages.push(message);
    this.sendListeners.forEach(listener => listener(message));
    return true;
  }

  async clearMessages(): Promise<void> {
    this.sentMessages.length = 0;
  }

  onMessage(listener: Listener): () => void {
    return addListener(this.messageListeners, listener);
  }

  onSend(listener: Listener): () => void {
    return addListener(this.sendListeners, listener);
  }

  /** Acts as the user's tap on message. */
  deliverMessage(message: PushMessage): void {
    this.messageListeners.forEach(listener => listener(message));
  }
}
