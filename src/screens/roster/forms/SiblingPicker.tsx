import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { RadioRow } from '../../../components/lists/RadioRow';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { ErrorText } from '../../../components/text/ErrorText';
import { useFormats } from '../../../hooks/useFormats';
import { getFirstName } from '../../../utils/names';
import { toggleItem } from '../../../utils/selection';
import { joinNames } from '../families';
import { InviteBadge } from '../invites/InviteBadge';
import { getInviteState } from '../invites/invite-state';
import { useStudents } from '../useStudents';

interface SiblingPickerProps {
  siblingId: string | null;
  onSiblingChange: (siblingId: string) => void;
  /** The ids of the sibling's guardians that the new student shares. */
  value: string[];
  onChange: (guardianIds: string[]) => void;
  error?: string;
}

export function SiblingPicker({
  siblingId,
  onSiblingChange,
  value,
  onChange,
  error,
}: SiblingPickerProps) {
  const { t } = useTranslation();
  const { formatPhone } = useFormats();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const candidates = useStudents().filter(
    ({ guardians }) => guardians.length > 0,
  );
  const sibling = candidates.find(({ id }) => id === siblingId);

  function toggleGuardian(guardianId: string) {
    onChange(toggleItem(value, guardianId));
  }

  if (candidates.length === 0) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          hasChevron
          leading={<IconCircle icon={Users} tone="accent" />}
          title={
            sibling
              ? t('roster.sibling.chosen', { name: sibling.name })
              : t('roster.sibling.choose')
          }
          subtitle={t(
            sibling ? 'roster.sibling.chosenHint' : 'roster.sibling.chooseHint',
          )}
          onPress={() => setIsSheetOpen(true)}
        />
        {sibling?.guardians.map(guardian => (
          <RadioRow
            key={guardian.id}
            role="checkbox"
            title={guardian.name}
            subtitle={formatPhone(guardian.phone)}
            badge={<InviteBadge state={getInviteState(guardian)} />}
            isSelected={value.includes(guardian.id)}
            onPress={() => toggleGuardian(guardian.id)}
          />
        ))}
      </ListGroup>
      <ErrorText message={error} />
      {sibling?.pickupRestriction ? (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          message={t('roster.sibling.restriction', {
            name: getFirstName(sibling.name),
          })}
        />
      ) : null}
      {isSheetOpen && (
        <OptionSheet
          title={t('roster.sibling.sheetTitle')}
          options={candidates.map(({ id, name, guardians }) => ({
            value: id,
            label: name,
            description: joinNames(guardians),
          }))}
          value={siblingId}
          onChange={onSiblingChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
