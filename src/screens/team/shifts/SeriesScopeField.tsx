import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/lists/ListGroup';
import { RadioRow } from '../../../components/lists/RadioRow';

interface SeriesScopeFieldProps {
  /** Whether the change includes the following shifts of the series. */
  value: boolean;
  onChange: (includesFollowing: boolean) => void;
}

export function SeriesScopeField({ value, onChange }: SeriesScopeFieldProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <RadioRow
        title={t('team.shifts.scope.single')}
        isSelected={!value}
        onPress={() => onChange(false)}
      />
      <RadioRow
        title={t('team.shifts.scope.following')}
        isSelected={value}
        onPress={() => onChange(true)}
      />
    </ListGroup>
  );
}
