import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { IconButton } from '../../components/buttons/IconButton';
import { Badge } from '../../components/feedback/Badge';
import { showToast } from '../../components/feedback/toast';
import { Card } from '../../components/layout/Card';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useToday } from '../../hooks/useToday';
import {
  useDeleteClosureMutation,
  type ClosureSchema,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { ClosureRow } from './ClosureRow';

interface ClosureCardProps {
  closure: ClosureSchema;
  onEdit: () => void;
  onAnnounce: () => void;
}

export function ClosureCard({ closure, onEdit, onAnnounce }: ClosureCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isReadOnly = useIsReadOnly();
  const hasStarted = closure.startsOn <= useToday();
  const [deleteClosure] = useDeleteClosureMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    await deleteClosure({ id: closure.id }).unwrap();
    showToast(t('schedule.closures.deleted'));
  }

  return (
    <Card style={tw`gap-1 pt-1.5`}>
      <ClosureRow
        closure={closure}
        badge={
          hasStarted && (
            <Badge tone="warning" label={t('schedule.closures.now')} />
          )
        }
        action={
          <IconButton
            icon={Pencil}
            label={t('schedule.closures.edit')}
            isDisabled={isReadOnly}
            onPress={onEdit}
          />
        }
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon={Megaphone}
          label={t('schedule.closures.announce')}
          isDisabled={isReadOnly}
          onPress={onAnnounce}
        />
        <Button
          isCompact
          variant="danger"
          label={t('common.remove')}
          isDisabled={isReadOnly}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={CalendarCheck}
          title={t('schedule.closures.deleteTitle')}
          description={t('schedule.closures.deleteDescription')}
          confirmLabel={t('schedule.closures.deleteConfirm')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
