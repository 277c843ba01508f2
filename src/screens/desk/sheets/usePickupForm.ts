import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentSchema } from '../../../redux/api/generated-api';
import type { PickupDetails } from '../useAttendanceActions';
import { listCollectorOptions, type CollectorOption } from './collectors';

export type PickupForm = ReturnType<typeof usePickupForm>;

function buildCollector(
  { type, title }: CollectorOption,
  otherName: string,
): PickupDetails['collector'] {
  switch (type) {
    case 'alone':
      return { type };
    case 'other':
      return otherName ? { type, name: otherName } : undefined;
    default:
      return { type, name: title };
  }
}

/** Who collects student. Nobody is preselected. */
export function usePickupForm(student: StudentSchema) {
  const { t } = useTranslation();
  const [selectedId, selectOption] = useState<string>();
  const [otherName, setOtherName] = useState('');
  // The text, so that a restriction edited while the sheet is open must be acknowledged again.
  const [acknowledgedText, setAcknowledgedText] = useState<string | null>(null);

  const restriction = student.pickupRestriction;
  const options = listCollectorOptions(student, t);
  const selectedOption = options.find(({ id }) => id === selectedId);
  const collector =
    selectedOption && buildCollector(selectedOption, otherName.trim());
  const needsAcknowledgement =
    Boolean(restriction) && restriction !== acknowledgedText;
  const details: PickupDetails | undefined =
    collector && !needsAcknowledgement
      ? { collector, isRestrictionAcknowledged: Boolean(restriction) }
      : undefined;

  return {
    options,
    selectedOption,
    selectOption,
    otherName,
    setOtherName,
    restriction,
    needsAcknowledgement,
    acknowledgeRestriction: () => setAcknowledgedText(restriction),
    /** Undefined until the pickup may be confirmed. */
    details,
  };
}
