import { useTranslation } from 'react-i18next';
import { PinEntry } from '../../components/inputs/PinEntry';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { StepHeading } from '../auth/StepHeading';

interface CurrentPinSheetProps {
  description: string;
  /** An error that it throws is shown under the PIN boxes. */
  onSubmit: (pin: string) => Promise<void>;
  onClose: () => void;
}

export function CurrentPinSheet({
  description,
  onSubmit,
  onClose,
}: CurrentPinSheetProps) {
  const { t } = useTranslation();
  const title = t('settings.pin.enter');
  return (
    <BottomSheet title={title} isTitleHidden onClose={onClose}>
      <StepHeading isCompact title={title} description={description} />
      <PinEntry onSubmit={onSubmit} />
    </BottomSheet>
  );
}
