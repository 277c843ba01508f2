import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { ShiftSchema } from '../../../redux/api/generated-api';
import { OwnShiftList } from './OwnShiftList';
import { ShiftSheet } from './ShiftSheet';
import { hasShiftEnded } from './shift-weeks';

const PREVIEW_SHIFT_COUNT = 2;

export function MyShiftsSection({ shifts }: { shifts: ShiftSchema[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const upcomingShifts = shifts.filter(shift => !hasShiftEnded(shift, now));
  const selectedShift = shifts.find(shift => shift.id === selectedShiftId);

  if (upcomingShifts.length === 0) {
    return (
      <>
        <SectionHeader title={t('team.shifts.title')} />
        <ListGroup>
          <ListRow
            leading={<IconCircle icon={CalendarDays} tone="info" />}
            title={t('team.shifts.emptyTitle')}
            subtitle={t('team.shifts.emptyDescription')}
          />
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('team.shifts.title')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('team.shifts.seeAll'),
          onPress: () => navigation.navigate('MyShifts'),
        }}
      />
      <OwnShiftList
        shifts={upcomingShifts.slice(0, PREVIEW_SHIFT_COUNT)}
        onSelect={setSelectedShiftId}
      />
      {selectedShift && (
        <ShiftSheet
          shift={selectedShift}
          onClose={() => setSelectedShiftId(undefined)}
        />
      )}
    </>
  );
}
