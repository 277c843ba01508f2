import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { ListGroup } from '../../../components/lists/ListGroup';
import { RadioRow } from '../../../components/lists/RadioRow';
import { RestrictionNotice } from './RestrictionNotice';
import { getCollectorRowProps } from './collector-row-props';
import type { PickupForm } from './usePickupForm';

export function PickupFields({ form }: { form: PickupForm }) {
  const { t } = useTranslation();
  return (
    <>
      <RestrictionNotice
        restriction={form.restriction}
        isAcknowledged={!form.needsAcknowledgement}
        onAcknowledge={form.acknowledgeRestriction}
      />
      <SectionHeader title={t('desk.pickup.question')} />
      <ListGroup>
        {form.options.map(option => (
          <RadioRow
            key={option.id}
            {...getCollectorRowProps(option)}
            isSelected={option === form.selectedOption}
            onPress={() => form.selectOption(option.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
