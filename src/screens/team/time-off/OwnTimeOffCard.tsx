import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Badge } from '../../../components/feedback/Badge';
import { showToast } from '../../../components/feedback/toast';
import { Card } from '../../../components/layout/Card';
import { DateTile } from '../../../components/lists/DateTile';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useToday } from '../../../hooks/useToday';
import {
  useWithdrawTimeOffMutation,
  type TimeOffSchema,
} from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { joinDetails } from '../../../utils/details';
import { OverlappingShifts } from './OverlappingShifts';
import { useTimeOffText } from './useTimeOffText';

const TONE_BY_STATUS = {
  pending: 'warning',
  approved: 'primary',
  declined: 'danger',
} as const;

export function OwnTimeOffCard({ timeOff }: { timeOff: TimeOffSchema }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { formatDayCount, formatTimeOffDates, formatTimeOffPeriod } =
    useTimeOffText();
  const [withdrawTimeOff] = useWithdrawTimeOffMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, status, reason } = timeOff;
  const canWithdraw =
    status === 'pending' || (status === 'approved' && timeOff.to >= today);

  async function handleConfirm() {
    await withdrawTimeOff({ id }).unwrap();
    showToast(t('team.timeOff.withdrawn'));
  }

  return (
    <Card style={tw`gap-0 py-1.5`}>
      <ListRow
        leading={<DateTile date={timeOff.from} caption="weekday" />}
        title={formatTimeOffDates(timeOff)}
        subtitle={joinDetails(formatDayCount(timeOff), reason)}
        badge={
          <Badge
            tone={TONE_BY_STATUS[status]}
            label={t(`team.timeOff.status.${status}`)}
          />
        }
      />
      {canWithdraw && (
        <View style={tw`gap-3 pb-2.5`}>
          <OverlappingShifts shifts={timeOff.overlappingShifts} />
          <Button
            isCompact
            variant="secondary"
            label={t('team.timeOff.withdraw')}
            accessibilityLabel={t('team.timeOff.withdrawDates', {
              dates: formatTimeOffDates(timeOff),
            })}
            isDisabled={isReadOnly}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={TreePalm}
          title={t('team.timeOff.withdrawTitle')}
          description={formatTimeOffPeriod(timeOff)}
          confirmLabel={t('team.timeOff.withdraw')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
