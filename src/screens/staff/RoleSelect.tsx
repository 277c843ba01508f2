import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/lists/ListGroup';
import { RadioRow } from '../../components/lists/RadioRow';
import type { StaffRole } from '../../redux/api/generated-api';
import { STAFF_ROLES } from './staff-member-schema';

interface RoleSelectProps {
  value: StaffRole;
  onChange: (role: StaffRole) => void;
  isDisabled?: boolean;
}

export function RoleSelect({ value, onChange, isDisabled }: RoleSelectProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {STAFF_ROLES.map(role => (
        <RadioRow
          key={role}
          title={t(`common.roles.${role}`)}
          subtitle={t(`staff.role.descriptions.${role}`)}
          isSelected={role === value}
          isDisabled={isDisabled && role !== value}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </ListGroup>
  );
}
