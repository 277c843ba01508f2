import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../../components/inputs/FieldFrame';
import { SelectField } from '../../../components/inputs/SelectField';
import {
  useListAvailabilityQuery,
  useListTimeOffQuery,
} from '../../../redux/api/team-api';
import { getWeekday } from '../../../utils/dates';
import { useAvailabilityText } from '../availability/useAvailabilityText';
import { filterApprovedTimeOff } from '../time-off/time-off-filters';
import { useActiveStaff } from '../useActiveStaff';
import { UNASSIGNED } from './shift-form';

interface AssigneeFieldProps extends Pick<FieldProps, 'hint' | 'error'> {
  date: string;
  value: string;
  onChange: (staffId: string) => void;
}

/** Picks a shift's staff member, and shows when each one can work on date. */
export function AssigneeField({ date, ...fieldProps }: AssigneeFieldProps) {
  const { t } = useTranslation();
  const staffMembers = useActiveStaff();
  const availabilities = useListAvailabilityQuery().currentData?.items;
  const timeOffList = useListTimeOffQuery().currentData?.items ?? [];
  const describeAvailability = useAvailabilityText();
  const absentStaffIds = filterApprovedTimeOff(timeOffList, date).map(
    timeOff => timeOff.staffId,
  );

  function describeStaffMember(staffId: string): string | undefined {
    if (absentStaffIds.includes(staffId)) {
      return t('team.timeOff.dayOff');
    }
    return (
      availabilities &&
      describeAvailability(availabilities, staffId, getWeekday(date))
    );
  }

  return (
    <SelectField
      label={t('team.staffMember')}
      icon={UserRound}
      options={[
        ...staffMembers.map(({ id, name }) => ({
          value: id,
          label: name,
          description: describeStaffMember(id),
        })),
        {
          value: UNASSIGNED,
          label: t('team.shifts.unassigned'),
          description: t('team.shifts.status.unassigned'),
        },
      ]}
      {...fieldProps}
    />
  );
}
