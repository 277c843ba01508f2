import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { showToast } from '../../../components/feedback/toast';
import { PersonHeader } from '../../../components/headers/PersonHeader';
import { Card } from '../../../components/layout/Card';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { AppText } from '../../../components/text/AppText';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import {
  useApproveTimeOffMutation,
  useDeclineTimeOffMutation,
  type TimeOffSchema,
} from '../../../redux/api/generated-api';
import { getFirstName } from '../../../utils/names';
import { OverlappingShifts } from './OverlappingShifts';
import { useTimeOffText } from './useTimeOffText';

export function TimeOffDecisionCard({ timeOff }: { timeOff: TimeOffSchema }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { formatTimeOffPeriod } = useTimeOffText();
  const [approveTimeOff] = useApproveTimeOffMutation();
  const [declineTimeOff] = useDeclineTimeOffMutation();
  const [isCoverSwitchOn, setIsCoverSwitchOn] = useState(true);
  const [isDeclining, setIsDeclining] = useState(false);
  const { id, staffName: name, reason, overlappingShifts } = timeOff;
  const needsCover = overlappingShifts.some(
    shift => shift.status !== 'cover_open',
  );

  const [handleApprove, isApproving] = useAsyncAction(async () => {
    const approveTimeOffBody = {
      requestsCovers: needsCover && isCoverSwitchOn,
    };
    await approveTimeOff({ id, approveTimeOffBody }).unwrap();
    showToast(t('team.timeOff.approved'));
  });

  async function handleDecline() {
    await declineTimeOff({ id }).unwrap();
    showToast(t('team.timeOff.declined'));
  }

  return (
    <Card>
      <PersonHeader name={name} subtitle={formatTimeOffPeriod(timeOff)} />
      {reason ? <AppText>{reason}</AppText> : null}
      <OverlappingShifts shifts={overlappingShifts} />
      {needsCover && (
        <ListGroup>
          <SwitchRow
            title={t('team.timeOff.requestCovers')}
            subtitle={t('team.timeOff.requestCoversHint')}
            isDisabled={isReadOnly}
            value={isCoverSwitchOn}
            onChange={setIsCoverSwitchOn}
          />
        </ListGroup>
      )}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('team.timeOff.decline')}
          accessibilityLabel={t('team.timeOff.declineFor', { name })}
          isDisabled={isReadOnly || isApproving}
          onPress={() => setIsDeclining(true)}
        />
        <Button
          isCompact
          label={t('team.timeOff.approve')}
          accessibilityLabel={t('team.timeOff.approveFor', { name })}
          isDisabled={isReadOnly}
          isBusy={isApproving}
          onPress={handleApprove}
        />
      </ButtonRow>
      {isDeclining && (
        <ConfirmSheet
          isDestructive
          icon={TreePalm}
          title={t('team.timeOff.declineTitle', { name: getFirstName(name) })}
          description={formatTimeOffPeriod(timeOff)}
          confirmLabel={t('team.timeOff.decline')}
          onConfirm={handleDecline}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}
