import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { useRosterAccess } from '../useRosterAccess';
import { HealthNoteSheet } from './HealthNoteSheet';
import { RestrictionSheet } from './RestrictionSheet';

/** The pickup restriction, which can also be set in read-only mode, and the health note. */
export function SafetyNotes({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useRosterAccess();
  const [openSheet, setOpenSheet] = useState<'restriction' | 'health'>();
  const canEditHealthNote = isAdmin && !isReadOnly;

  function closeSheet() {
    setOpenSheet(undefined);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={
            student.pickupRestriction ? (
              <IconCircle icon={ShieldAlert} tone="danger" />
            ) : (
              <IconCircle icon={ShieldCheck} />
            )
          }
          title={t('roster.restriction.title')}
          subtitle={student.pickupRestriction ?? t('roster.restriction.none')}
          hasChevron={isAdmin}
          onPress={isAdmin ? () => setOpenSheet('restriction') : undefined}
        />
        <ListRow
          leading={
            <IconCircle
              icon={HeartPulse}
              tone={student.healthNote ? 'warning' : 'primary'}
            />
          }
          title={t('roster.health.title')}
          subtitle={student.healthNote ?? t('roster.health.none')}
          hasChevron={canEditHealthNote}
          onPress={canEditHealthNote ? () => setOpenSheet('health') : undefined}
        />
      </ListGroup>
      {openSheet === 'restriction' && (
        <RestrictionSheet student={student} onClose={closeSheet} />
      )}
      {openSheet === 'health' && (
        <HealthNoteSheet student={student} onClose={closeSheet} />
      )}
    </>
  );
}
