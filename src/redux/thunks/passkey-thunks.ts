import type { PasskeyFailure } from '../../services/passkeys/passkeys-service';
import { api, type ProfileSchema } from '../api/generated-api';
import type { AppThunk } from '../types';

type PasskeyUnlockResult =
  { profile: ProfileSchema } | { failure: PasskeyFailure };

/** Resolves to the device's failure, if any, and rejects with the API's error. */
export function addPasskey(
  pin: string,
): AppThunk<Promise<PasskeyFailure | null>> {
  return async (dispatch, _getState, { passkeys }) => {
    const options = await dispatch(
      api.endpoints.startPasskeyRegistration.initiate(
        { currentPinBody: { pin } },
        { track: false },
      ),
    ).unwrap();
    const result = await passkeys.createPasskey(options);
    if ('failure' in result) {
      return result.failure;
    }
    await dispatch(
      api.endpoints.registerPasskey.initiate({
        passkeyAttestationBody: result.credential,
      }),
    ).unwrap();
    return null;
  };
}

export function unlockWithPasskey(): AppThunk<Promise<PasskeyUnlockResult>> {
  return async (dispatch, _getState, { passkeys }) => {
    const options = await dispatch(
      api.endpoints.startPasskeyUnlock.initiate(),
    ).unwrap();
    const result = await passkeys.getAssertion(options);
    if ('failure' in result) {
      return result;
    }
    const profile = await dispatch(
      api.endpoints.verifyPasskeyAssertion.initiate({
        passkeyAssertionBody: result.credential,
      }),
    ).unwrap();
    return { profile };
  };
}
