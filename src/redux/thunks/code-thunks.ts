import { isApiError } from '../../utils/api-errors';
import { getIdentifierKind } from '../../utils/identifiers';
import { api, type CodeSentSchema } from '../api/generated-api';
import { codeVerified } from '../slices/auth-slice';
import { onboardingStepChanged } from '../slices/preferences-slice';
import type { AppThunk } from '../types';

const { requestPhoneCode, requestStaffCode, verifyPhoneCode, verifyStaffCode } =
  api.endpoints;

export function requestCode(
  identifier: string,
): AppThunk<Promise<CodeSentSchema>> {
  return async dispatch => {
    const request =
      getIdentifierKind(identifier) === 'email'
        ? dispatch(
            requestStaffCode.initiate({ staffCodeBody: { email: identifier } }),
          )
        : dispatch(
            requestPhoneCode.initiate({ phoneCodeBody: { phone: identifier } }),
          );
    try {
      return await request.unwrap();
    } catch (error) {
      // A code went out seconds ago and still works.
      if (isApiError(error) && error.details.limit === 'resend_delay') {
        return { resendAfterSeconds: Number(error.details.retryAfterSeconds) };
      }
      throw error;
    }
  };
}

/** otherCenter follows the end of one of several memberships on this device. */
export type CodePurpose = 'signIn' | 'pinReset' | 'otherCenter';

interface CodeSubmission {
  identifier: string;
  code: string;
  purpose: CodePurpose;
}

export function verifyCode({
  identifier,
  code,
  purpose,
}: CodeSubmission): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const body = { code, deviceName: services.device.getDeviceName() };
    const request =
      getIdentifierKind(identifier) === 'email'
        ? dispatch(
            verifyStaffCode.initiate({
              staffVerificationBody: { ...body, email: identifier },
            }),
          )
        : dispatch(
            verifyPhoneCode.initiate({
              phoneVerificationBody: { ...body, phone: identifier },
            }),
          );
    const { token, nextStep, invitingCenterName } = await request.unwrap();
    if (purpose === 'otherCenter') {
      dispatch(onboardingStepChanged('completed'));
    }
    const isNewPinRequired = purpose === 'pinReset' || nextStep === 'set_pin';
    dispatch(
      codeVerified({
        token,
        identifier,
        pinStep: { isNewPinRequired, invitingCenterName },
      }),
    );
  };
}
