import { z } from 'zod';
import type { CredentialsService } from '../credentials/credentials-service';
import { SUBSCRIPTION_STATUSES, type BillingService } from './billing-service';

const subscriptionSchema = z.object({ status: z.enum(SUBSCRIPTION_STATUSES) });

/** Billing without a store: the operator sets the status on the server, and the app reads it. */
export function createOperatorBillingService(
  apiUrl: string,
  credentials: CredentialsService,
): BillingService {
  async function getStatus() {
    const token = await credentials.getSecret('token');
    const response = await fetch(`${apiUrl}/subscription`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    return subscriptionSchema.parse(await response.json()).status;
  }

  return {
    plans: [],
    getStatus,
    // The server starts a center's only trial when the center is created.
    startTrial: getStatus,
    restore: getStatus,
    purchase: plan =>
      Promise.reject(new Error(`plan ${plan.id} is not in plans`)),
  };
}
