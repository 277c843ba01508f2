import { flushAsyncWork } from '../../test/actions';
import { mockApi } from '../../test/fake-api';
import { createFakeServices } from '../../test/fake-services';
import { createProfile } from '../../test/profiles';
import { saveToken } from '../services/credentials/stored-session';
import { selectPendingMessages } from './slices/pending-messages-slice';
import { openStore } from './store';

const VERSION_1_MESSAGE = {
  clientMessageId: 'first',
  threadId: 'guardian-2',
  channel: 'app',
  body: 'Running late',
  hasFailed: true,
};

function createVersion1State(role) {
  const { user, membership } = createProfile(role);
  return {
    preferences: {
      language: 'en',
      appearance: 'dark',
      onboardingStep: 'completed',
    },
    profile: { user, membership, dismissedInviteIds: ['invite-1'] },
    clock: { serverOffsetMs: 1500 },
    pendingMessages: { items: [VERSION_1_MESSAGE] },
  };
}

async function openVersion1Store(state) {
  mockApi({});
  const services = createFakeServices();
  const serializedSlices = Object.entries({
    ...state,
    _persist: { version: 1, rehydrated: true },
  }).map(([name, slice]) => [name, JSON.stringify(slice)]);
  services.storage.setItem(
    'persist:root',
    JSON.stringify(Object.fromEntries(serializedSlices)),
  );
  if (state.profile.user) {
    await saveToken(services, 'stored-token');
  }
  const store = await openStore(services);
  await flushAsyncWork();
  return store;
}

it('restores every slice of version 1', async () => {
  const state = createVersion1State('guardian');

  const store = await openVersion1Store(state);

  expect(store.getState()).toMatchObject(state);
});

it.each([
  ['guardian', 'guardian-2'],
  ['desk', 'membership-1'],
])(
  'assigns a version 1 message to the stored %s user and to %s',
  async (role, expectedMembershipId) => {
    const store = await openVersion1Store(createVersion1State(role));

    expect(selectPendingMessages(store.getState())).toEqual([
      {
        ...VERSION_1_MESSAGE,
        userId: 'user-1',
        membershipId: expectedMembershipId,
        writtenAt: null,
      },
    ]);
  },
);

it('restores the preferences of a signed-out version 1', async () => {
  const store = await openVersion1Store({
    ...createVersion1State('guardian'),
    profile: { user: null, membership: null, dismissedInviteIds: [] },
    pendingMessages: { items: [] },
  });

  expect(store.getState().preferences.appearance).toBe('dark');
});
