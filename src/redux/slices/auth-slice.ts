import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InviteAudience } from '../../utils/invite-links';

/** The reasons for the end of an auth session that the app explains. */
export const END_REASONS = [
  'invite_revoked',
  'phone_changed',
  'staff_deactivated',
  'pin_changed',
  'signed_out_remotely',
  'account_deleted',
  'expired',
] as const;

export type EndReason = (typeof END_REASONS)[number];

interface PinStep {
  isNewPinRequired: boolean;
  invitingCenterName: string | null;
}

export interface AuthState {
  /**
   * pinRequired follows a verified code. locked holds an active token until the user unlocks it.
   * lockedOut follows the fifth wrong PIN, and only a new code leaves it.
   */
  status:
    | 'starting'
    | 'signedOut'
    | 'pinRequired'
    | 'active'
    | 'locked'
    | 'lockedOut';
  token: string | null;
  /** The phone or email address, while pinRequired or lockedOut, or while another center is offered. */
  identifier: string | null;
  pinStep: PinStep | null;
  /** Stays true through a lock, so that the screens behind it keep their state. */
  hasBeenActive: boolean;
  endReason: EndReason | null;
  inviteAudience: InviteAudience | null;
}

const initialState: AuthState = {
  status: 'starting',
  token: null,
  identifier: null,
  pinStep: null,
  hasBeenActive: false,
  endReason: null,
  inviteAudience: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    codeVerified: (
      _state,
      {
        payload,
      }: PayloadAction<{ token: string; identifier: string; pinStep: PinStep }>,
    ): AuthState => ({ ...initialState, ...payload, status: 'pinRequired' }),
    sessionActivated: (
      _state,
      { payload }: PayloadAction<{ token: string }>,
    ): AuthState => ({
      ...initialState,
      ...payload,
      status: 'active',
      hasBeenActive: true,
    }),
    sessionRestored: (
      _state,
      { payload }: PayloadAction<{ token: string }>,
    ): AuthState => ({
      ...initialState,
      ...payload,
      status: 'locked',
    }),
    lockedOut: (
      _state,
      { payload }: PayloadAction<{ identifier: string }>,
    ): AuthState => ({
      ...initialState,
      ...payload,
      status: 'lockedOut',
    }),
    signedOut: (): AuthState => ({ ...initialState, status: 'signedOut' }),
    appLocked(state) {
      if (state.status === 'active') {
        state.status = 'locked';
      }
    },
    endReasonChanged(state, action: PayloadAction<EndReason | null>) {
      state.endReason = action.payload;
    },
    endNoticeDismissed(state) {
      state.endReason = null;
      state.identifier = null;
    },
    otherCenterOffered(state, action: PayloadAction<{ identifier: string }>) {
      state.identifier = action.payload.identifier;
    },
    inviteLinkOpened(state, action: PayloadAction<InviteAudience>) {
      if (state.status === 'signedOut') {
        state.inviteAudience = action.payload;
        state.endReason = null;
        state.identifier = null;
      }
    },
    inviteLinkHandled(state) {
      state.inviteAudience = null;
    },
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectToken: state => state.token,
    /** The token, while the user has passed the PIN and the app is not locked. */
    selectActiveToken: state =>
      state.status === 'active' ? state.token : null,
    selectSignInIdentifier: state => state.identifier,
    selectPinStep: state => state.pinStep,
    selectHasBeenActive: state => state.hasBeenActive,
    selectEndReason: state => state.endReason,
    selectInviteAudience: state => state.inviteAudience,
  },
});

export const {
  codeVerified,
  sessionActivated,
  sessionRestored,
  lockedOut,
  signedOut,
  appLocked,
  endReasonChanged,
  endNoticeDismissed,
  otherCenterOffered,
  inviteLinkOpened,
  inviteLinkHandled,
} = authSlice.actions;
export const {
  selectAuthStatus,
  selectToken,
  selectActiveToken,
  selectSignInIdentifier,
  selectPinStep,
  selectHasBeenActive,
  selectEndReason,
  selectInviteAudience,
} = authSlice.selectors;
