import type {
  BillingService,
  BillingStatus,
} from '../src/services/billing/billing-service';
import { createOperatorBillingService } from '../src/services/billing/operator-billing-service';
import type { CredentialsService } from '../src/services/credentials/credentials-service';

export interface FakeBilling extends BillingService {
  setStatus(
    status: BillingStatus,
    trialEndsAt?: string,
  ): Promise<BillingStatus>;
}

/** A store whose purchases always succeed. It sets the status through the dev server. */
export function createFakeBilling(
  apiUrl: string,
  credentials: CredentialsService,
): FakeBilling {
  const { getStatus } = createOperatorBillingService(apiUrl, credentials);

  async function setStatus(status: BillingStatus, trialEndsAt?: string) {
    const token = await credentials.getSecret('token');
    await fetch(`${apiUrl}/dev/subscription`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ status, trialEndsAt }),
    });
    return getStatus();
  }

  return {
    plans: [
      { id: 'monthly', priceText: '$49' },
      { id: 'yearly', priceText: '$490' },
    ],
    getStatus,
    setStatus,
    startTrial: () => setStatus('trialing'),
    purchase: () => setStatus('active'),
    restore: getStatus,
  };
}
