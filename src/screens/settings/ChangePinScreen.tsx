import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { PinEntry } from '../../components/inputs/PinEntry';
import { useUnlockWithPinMutation } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { changePin } from '../../redux/thunks/pin-thunks';
import { NewPinEntry } from '../auth/NewPinEntry';
import { StepHeading } from '../auth/StepHeading';
import { StackScreen } from '../common/StackScreen';

export function ChangePinScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [verifyPin] = useUnlockWithPinMutation();
  const [currentPin, setCurrentPin] = useState<string>();

  // Checked at once, so that a mistake shows before the new PIN has been typed twice.
  async function submitCurrentPin(pin: string) {
    await verifyPin({ pinUnlockBody: { pin } }).unwrap();
    setCurrentPin(pin);
  }

  async function submitNewPin(pins: { pin: string; currentPin: string }) {
    await dispatch(changePin(pins));
    showToast(t('settings.pin.changed'));
    navigation.goBack();
  }

  return (
    <StackScreen title={t('settings.pin.change')} hasReadOnlyNotice={false}>
      {currentPin ? (
        <NewPinEntry
          title={t('settings.pin.newTitle')}
          description={t('settings.pin.newDescription')}
          onSubmit={pin => submitNewPin({ pin, currentPin })}
        />
      ) : (
        <>
          <StepHeading
            title={t('settings.pin.currentTitle')}
            description={t('settings.pin.currentDescription')}
          />
          <PinEntry onSubmit={submitCurrentPin} />
        </>
      )}
    </StackScreen>
  );
}
