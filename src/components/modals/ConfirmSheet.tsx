import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/error-messages';
import { Button } from '../buttons/Button';
import { IllustratedHeading } from '../headers/IllustratedHeading';
import { ErrorText } from '../text/ErrorText';
import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps {
  icon: LucideIcon;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet is busy until this settles. It then calls onClose, or shows what was thrown. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  icon,
  title,
  description,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleConfirm() {
    setIsBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsBusy(false);
    }
  }

  return (
    <BottomSheet
      title={title}
      isTitleHidden
      onClose={onClose}
      footer={
        <>
          <ErrorText message={errorMessage} isCentered />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={handleConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <IllustratedHeading
        isCompact
        icon={icon}
        tone={isDestructive ? 'danger' : 'warning'}
        title={title}
        description={description}
      />
      {children}
    </BottomSheet>
  );
}
