import { API_URL } from './addresses';

export const DEMO_PIN = '482913';

export interface DemoAccount {
  id: string;
  name: string;
  identifier: string;
  token: string;
}

export interface DemoCenter {
  centerId: string;
  timezone: string;
  admin: DemoAccount;
  /** Every staff member and accepted guardian, by full name. */
  accounts: Record<string, DemoAccount>;
  studentIds: Record<string, string>;
  unusedPhones: string[];
}

/** Calls route, such as "POST /slots", and returns its JSON. Throws on an error status. */
export async function callApi(
  route: string,
  { account, body }: { account?: { token: string }; body?: unknown } = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${route} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.status === 204 ? null : response.json();
}

/** Creates a center that no other test uses. 'roster' has people and slots but no activity. */
export function createDemoCenter(
  content: 'admin_only' | 'roster' | 'full' = 'roster',
): Promise<DemoCenter> {
  return callApi('POST /dev/demo-centers', { body: { content } });
}

/** Makes the center of account read-only for its staff. */
export async function cancelSubscription(account: DemoAccount) {
  await callApi('PUT /dev/subscription', {
    account,
    body: { status: 'canceled' },
  });
}

export async function listSentMessages(recipient: string) {
  const { items } = await callApi(
    `GET /dev/sent-messages?recipient=${encodeURIComponent(recipient)}`,
  );
  return items;
}

/** Returns the sign-in code in the latest text or email to recipient. */
export async function fetchSentCode(recipient: string): Promise<string> {
  const [message] = await listSentMessages(recipient);
  return message.body.match(/\d{6}/)[0];
}
