import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  api,
  type MembershipSchema,
  type ProfileSchema,
  type UserSchema,
} from '../api/generated-api';
import { signedOut } from './auth-slice';

interface ProfileState {
  user: UserSchema | null;
  membership: MembershipSchema | null;
  dismissedInviteIds: string[];
}

const initialState: ProfileState = {
  user: null,
  membership: null,
  dismissedInviteIds: [],
};

function storeProfile(
  state: ProfileState,
  { payload }: PayloadAction<ProfileSchema>,
) {
  state.user = payload.user;
  state.membership = payload.membership;
}

/** Who is signed in, persisted so that the app can start offline. */
export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileReceived: storeProfile,
    inviteDismissed(state, action: PayloadAction<string>) {
      state.dismissedInviteIds.push(action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.getProfile.matchFulfilled, storeProfile),
  selectors: {
    selectUser: state => state.user,
    selectMembership: state => state.membership,
    selectUserIdentifier: ({ user }) => user?.phone ?? user?.email ?? null,
    selectDismissedInviteIds: state => state.dismissedInviteIds,
  },
});

export const { profileReceived, inviteDismissed } = profileSlice.actions;
export const {
  selectUser,
  selectMembership,
  selectUserIdentifier,
  selectDismissedInviteIds,
} = profileSlice.selectors;
