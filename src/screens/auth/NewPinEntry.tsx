import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinEntry } from '../../components/inputs/PinEntry';
import { findPinWeakness } from '../../utils/pins';
import { StepHeading } from './StepHeading';

interface NewPinEntryProps {
  title: string;
  description: string;
  /** Receives a PIN that was typed twice. An error that it throws is shown. */
  onSubmit: (pin: string) => Promise<unknown>;
}

export function NewPinEntry({
  title,
  description,
  onSubmit,
}: NewPinEntryProps) {
  const { t } = useTranslation();
  const [chosenPin, setChosenPin] = useState<string>();

  function choosePin(pin: string): string | undefined {
    const weakness = findPinWeakness(pin);
    if (weakness) {
      return t(`auth.pin.weakness.${weakness}`);
    }
    setChosenPin(pin);
  }

  async function confirmPin(pin: string): Promise<string | undefined> {
    if (pin !== chosenPin) {
      setChosenPin(undefined);
      return t('auth.pin.mismatch');
    }
    await onSubmit(pin);
  }

  return (
    <>
      <StepHeading
        title={chosenPin ? t('auth.pin.confirmTitle') : title}
        description={chosenPin ? t('auth.pin.confirmDescription') : description}
      />
      <PinEntry onSubmit={chosenPin ? confirmPin : choosePin} />
    </>
  );
}
