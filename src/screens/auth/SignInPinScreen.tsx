import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Badge } from '../../components/feedback/Badge';
import { PinEntry } from '../../components/inputs/PinEntry';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPinStep } from '../../redux/slices/auth-slice';
import { signInWithNewPin, signInWithPin } from '../../redux/thunks/pin-thunks';
import { cancelPinStep } from '../../redux/thunks/session-thunks';
import { useTheme } from '../../themes/ThemeProvider';
import { AuthScreen } from './AuthScreen';
import { NewPinEntry } from './NewPinEntry';
import { SignInHeader } from './SignInHeader';
import { StepHeading } from './StepHeading';

export function SignInPinScreen() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const pinStep = useAppSelector(selectPinStep);
  const [isPinForgotten, setIsPinForgotten] = useState(false);
  const [cancelStep] = useAsyncAction(() => dispatch(cancelPinStep()));
  const goBack = isPinForgotten ? () => setIsPinForgotten(false) : cancelStep;
  useAndroidBack(goBack);
  const header = <SignInHeader stepNumber={3} onBack={goBack} />;

  if (pinStep?.isNewPinRequired || isPinForgotten) {
    return (
      <AuthScreen header={header}>
        {pinStep?.invitingCenterName ? (
          <View style={tw`items-center`}>
            <Badge
              tone="primary"
              icon={BadgeCheck}
              label={t('auth.pin.invitedBy', {
                centerName: pinStep.invitingCenterName,
              })}
            />
          </View>
        ) : null}
        <NewPinEntry
          title={t('auth.pin.chooseTitle')}
          description={t('auth.pin.chooseDescription')}
          onSubmit={pin => dispatch(signInWithNewPin(pin))}
        />
      </AuthScreen>
    );
  }

  return (
    <AuthScreen
      header={header}
      footer={
        <Button
          isCompact
          variant="text"
          label={t('auth.pin.forgot')}
          onPress={() => setIsPinForgotten(true)}
        />
      }
    >
      <StepHeading
        title={t('auth.pin.enterTitle')}
        description={t('auth.pin.enterDescription')}
      />
      <PinEntry onSubmit={pin => dispatch(signInWithPin(pin))} />
    </AuthScreen>
  );
}
