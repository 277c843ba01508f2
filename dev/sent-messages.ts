const POLL_INTERVAL_MS = 1000;

interface SentMessage {
  id: string;
  channel: 'sms' | 'email';
  recipient: string;
  subject: string | null;
  body: string;
}

/** Calls listener with the newest text or email whenever the dev server's fakes receive one. */
export function watchSentMessages(
  apiUrl: string,
  listener: (message: SentMessage) => void,
): () => void {
  let lastSeenId: string | null | undefined;

  async function pollMessages() {
    const response = await fetch(`${apiUrl}/dev/sent-messages`).catch(
      () => null,
    );
    if (!response?.ok) {
      return;
    }
    const { items }: { items: SentMessage[] } = await response.json();
    const [newestMessage] = items;
    if (
      newestMessage &&
      lastSeenId !== undefined &&
      newestMessage.id !== lastSeenId
    ) {
      listener(newestMessage);
    }
    lastSeenId = newestMessage?.id ?? null;
  }

  pollMessages();
  const timer = setInterval(pollMessages, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
