import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Logo } from '../../components/images/Logo';
import { PinEntry } from '../../components/inputs/PinEntry';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectMembership } from '../../redux/slices/profile-slice';
import { completeUnlock, unlockWithPin } from '../../redux/thunks/pin-thunks';
import { useTheme } from '../../themes/ThemeProvider';
import { useIsShortWindow } from '../../themes/useIsShortWindow';
import { getFirstName } from '../../utils/names';
import { DeviceUnlockKey } from '../settings/DeviceUnlockKey';
import { AuthScreen } from './AuthScreen';
import { SignOutButton } from './SignOutButton';
import { StepHeading } from './StepHeading';

export function UnlockScreen({ onForgotPin }: { onForgotPin: () => void }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isShortWindow = useIsShortWindow();
  const dispatch = useAppDispatch();
  const membership = useAppSelector(selectMembership);
  // The navigator behind the lock must not receive the back button.
  useAndroidBack(BackHandler.exitApp);

  return (
    <AuthScreen
      footer={
        <View style={tw`flex-row flex-wrap justify-center`}>
          <Button
            isCompact
            variant="text"
            label={t('auth.pin.forgot')}
            onPress={onForgotPin}
          />
          <SignOutButton />
        </View>
      }
    >
      <View style={tw`grow justify-center gap-2`}>
        <View style={tw`items-center`}>
          <Logo size={isShortWindow ? 44 : 60} />
        </View>
        <StepHeading
          title={
            membership
              ? t('auth.unlock.titleWithName', {
                  name: getFirstName(membership.name),
                })
              : t('auth.unlock.title')
          }
          description={t('auth.pin.enterTitle')}
        />
        <PinEntry
          onSubmit={pin => dispatch(unlockWithPin(pin))}
          renderExtraKey={showError => (
            <DeviceUnlockKey
              onUnlocked={profile => dispatch(completeUnlock(profile))}
              onError={showError}
            />
          )}
        />
      </View>
    </AuthScreen>
  );
}
