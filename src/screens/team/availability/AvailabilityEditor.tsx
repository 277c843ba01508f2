import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../../components/feedback/toast';
import { ListGroup } from '../../../components/lists/ListGroup';
import { AppText } from '../../../components/text/AppText';
import { useForm } from '../../../hooks/useForm';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import {
  useReplaceAvailabilityMutation,
  type AvailabilityRangeBody,
} from '../../../redux/api/generated-api';
import { WEEKDAYS } from '../../../utils/dates';
import { FormScreen } from '../../common/FormScreen';
import { AvailabilityDayRow } from './AvailabilityDayRow';
import { AvailabilityRangeSheet } from './AvailabilityRangeSheet';

const DEFAULT_HOURS = { start: '15:00', end: '19:00' };
const SCHEMA = z.object({
  items: z.array(
    z.object({ weekday: z.number(), start: z.string(), end: z.string() }),
  ),
});

export function AvailabilityEditor({
  initialRanges,
}: {
  initialRanges: AvailabilityRangeBody[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const [replaceAvailability] = useReplaceAvailabilityMutation();
  const [editedRange, setEditedRange] = useState<AvailabilityRangeBody>();
  const form = useForm({
    initialValues: { items: initialRanges },
    schema: SCHEMA,
    async onSubmit(replaceAvailabilityBody) {
      await replaceAvailability({ replaceAvailabilityBody }).unwrap();
      showToast(t('team.availability.saved'));
      navigation.goBack();
    },
  });
  const ranges = form.values.items;

  function replaceEditedRange(replacements: AvailabilityRangeBody[]) {
    const otherRanges = ranges.filter(range => range !== editedRange);
    const nextRanges = [...otherRanges, ...replacements].sort(
      (left, right) =>
        left.weekday - right.weekday || left.start.localeCompare(right.start),
    );
    form.setFieldValue('items', nextRanges);
    setEditedRange(undefined);
  }

  return (
    <FormScreen
      title={t('team.availability.title')}
      form={form}
      submitLabel={t('common.save')}
      isSubmitDisabled={isReadOnly}
    >
      <AppText color="textSecondary">
        {t('team.availability.description')}
      </AppText>
      <ListGroup>
        {WEEKDAYS.map(weekday => (
          <AvailabilityDayRow
            key={weekday}
            weekday={weekday}
            ranges={ranges.filter(range => range.weekday === weekday)}
            emptyText={t(
              ranges.length === 0
                ? 'team.availability.notSet'
                : 'team.availability.unavailable',
            )}
            onAdd={() => setEditedRange({ weekday, ...DEFAULT_HOURS })}
            onEdit={setEditedRange}
          />
        ))}
      </ListGroup>
      {editedRange && (
        <AvailabilityRangeSheet
          range={editedRange}
          isNew={!ranges.includes(editedRange)}
          onReplace={replaceEditedRange}
          onClose={() => setEditedRange(undefined)}
        />
      )}
    </FormScreen>
  );
}
