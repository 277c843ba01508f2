import type {
  CenterSchema,
  ProfileSchema,
  Role,
} from '../src/redux/api/generated-api';

export function createProfile(
  role: Role,
  center: Partial<CenterSchema> = {},
): ProfileSchema {
  const isGuardian = role === 'guardian';
  return {
    user: {
      id: 'user-1',
      phone: isGuardian ? '+14155550132' : null,
      email: isGuardian ? null : 'priya@example.com',
      locale: 'en',
    },
    membership: {
      id: 'membership-1',
      name: isGuardian ? 'Dana Okafor' : 'Priya Nair',
      role,
      center: {
        id: 'center-1',
        name: 'Maple Street Learning',
        timezone: 'America/New_York',
        countryCode: 'US',
        phone: '+14155550100',
        smsEnabled: true,
        subscriptionStatus: 'trialing',
        trialEndsAt: '2027-02-04T05:00:00Z',
        createdAt: '2027-01-04T15:00:00Z',
        ...center,
      },
    },
    serverTime: new Date().toISOString(),
  };
}
