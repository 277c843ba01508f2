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
}

const initialState: ProfileState = { user: null, membership: null };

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
  reducers: { profileReceived: storeProfile },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.getProfile.matchFulfilled, storeProfile),
  selectors: {
    selectUser: state => state.user,
    selectMembership: state => state.membership,
  },
});

export const { profileReceived } = profileSlice.actions;
export const { selectUser, selectMembership } = profileSlice.selectors;
