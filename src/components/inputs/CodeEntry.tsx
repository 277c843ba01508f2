import moment from 'moment';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import Animated from 'react-native-reanimated';
import { getAuthErrorMessage } from '../../i18n/auth-error-messages';
import { useTheme } from '../../themes/ThemeProvider';
import { SERVER_UNREACHABLE, getErrorCode } from '../../utils/api-errors';
import { Button } from '../buttons/Button';
import { Caption } from '../text/Caption';
import { CodeBoxes } from './CodeBoxes';
import { EntryStatus } from './EntryStatus';
import { useCountdown } from './useCountdown';
import { useShake } from './useShake';

interface CodeEntryProps {
  resendAfterSeconds: number;
  /** Called on the last digit. An error that it throws is shown. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<{ resendAfterSeconds: number }>;
}

/** Code boxes with their errors, and a countdown that ends in a resend button. */
export function CodeEntry({
  resendAfterSeconds,
  onSubmit,
  onResend,
}: CodeEntryProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { shakeStyle, startShake } = useShake();
  const { remainingSeconds, restartCountdown } =
    useCountdown(resendAfterSeconds);
  const inputRef = useRef<OtpInputRef>(null);
  const [digits, setDigits] = useState('');
  const [unsentCode, setUnsentCode] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const [hasResent, setHasResent] = useState(false);

  async function runRequest(sendRequest: () => Promise<void>) {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    setErrorMessage(undefined);
    await sendRequest().catch(error =>
      setErrorMessage(getAuthErrorMessage(error)),
    );
    setIsBusy(false);
  }

  async function submitCode(code: string) {
    try {
      await onSubmit(code);
    } catch (error) {
      if (getErrorCode(error) === SERVER_UNREACHABLE) {
        setUnsentCode(code);
      } else {
        inputRef.current?.setValue('');
        startShake();
      }
      throw error;
    }
  }

  async function resendCode() {
    restartCountdown((await onResend()).resendAfterSeconds);
    setHasResent(true);
    inputRef.current?.setValue('');
    inputRef.current?.focus();
  }

  return (
    <View>
      <Animated.View style={shakeStyle}>
        <CodeBoxes
          inputRef={inputRef}
          isRejected={Boolean(errorMessage) && digits === ''}
          onChange={setDigits}
          onFilled={code => runRequest(() => submitCode(code))}
        />
      </Animated.View>
      <EntryStatus isBusy={isBusy} errorMessage={errorMessage} />
      {unsentCode === digits && (
        <Button
          label={t('common.tryAgain')}
          onPress={() => runRequest(() => submitCode(digits))}
          style={tw`mt-2`}
        />
      )}
      {remainingSeconds > 0 ? (
        <View style={tw`min-h-target justify-center`}>
          <Caption isCentered>
            {t(hasResent ? 'auth.code.resent' : 'auth.code.resendIn', {
              time: moment.unix(remainingSeconds).utc().format('m:ss'),
            })}
          </Caption>
        </View>
      ) : (
        <Button
          isCompact
          variant="text"
          label={t('auth.code.resend')}
          onPress={() => runRequest(resendCode)}
        />
      )}
    </View>
  );
}
