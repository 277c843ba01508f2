import { createErrorResponse } from '../../../test/fake-api';
import { API_URL } from '../../../test/fake-services';
import { createOperatorBillingService } from './operator-billing-service';

const billing = createOperatorBillingService(API_URL, {
  getSecret: async () => 'stored-token',
});

function mockResponse(response: Response) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
}

it.each(['getStatus', 'startTrial', 'restore'])(
  'resolves %s to the status on the server',
  async methodName => {
    mockResponse(Response.json({ status: 'past_due' }));

    expect(await billing[methodName]()).toBe('past_due');
  },
);

it('reads the status with the stored token', async () => {
  const fetchMock = mockResponse(Response.json({ status: 'active' }));

  await billing.getStatus();

  expect(fetchMock).toHaveBeenLastCalledWith(`${API_URL}/subscription`, {
    headers: { Authorization: 'Bearer stored-token' },
  });
});

it('rejects when the server refuses the request', async () => {
  mockResponse(createErrorResponse(403, 'forbidden'));

  await expect(billing.getStatus()).rejects.toThrow();
});

it('rejects a purchase', async () => {
  await expect(
    billing.purchase({ id: 'monthly', priceText: '$49' }),
  ).rejects.toThrow('plan monthly is not in plans');
});
