import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { SubjectIcon } from '../../../components/images/SubjectIcon';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/text/Caption';
import { useFormats } from '../../../hooks/useFormats';
import type { ImportRowSchema } from '../../../redux/api/generated-api';
import { joinDetails } from '../../../utils/details';
import { CellIssues } from '../table/CellIssues';
import { SlotEditorSheet } from './SlotEditorSheet';
import type { RowForm } from './useRowForm';

export function SlotFields({
  row,
  form,
}: {
  row: ImportRowSchema;
  form: RowForm;
}) {
  const { t } = useTranslation();
  const { formatWeekday, formatLocalTimeRange } = useFormats();
  const { value: slots, onChange: setSlots } = form.bindField('slots');
  const [editedIndex, setEditedIndex] = useState<number>();

  return (
    <>
      <SectionHeader
        title={t('imports.editor.slots')}
        action={{
          label: t('common.add'),
          accessibilityLabel: t('imports.editor.addSlot'),
          onPress: () => setEditedIndex(slots.length),
        }}
      />
      <CellIssues row={row} cell="slots" />
      {slots.length === 0 ? (
        <Caption>{t('imports.editor.noSlots')}</Caption>
      ) : (
        <ListGroup>
          {slots.map((slot, index) => {
            const weekday = formatWeekday(slot.weekday, 'plural');
            const times = formatLocalTimeRange(slot.startTime, slot.endTime);
            return (
              <ListRow
                key={index}
                leading={<SubjectIcon subject={slot.subject} />}
                title={weekday}
                subtitle={joinDetails(slot.subject, times)}
                onPress={() => setEditedIndex(index)}
                action={
                  <IconButton
                    icon={X}
                    label={t('imports.editor.removeSlot', { weekday, times })}
                    onPress={() =>
                      setSlots(slots.filter(other => other !== slot))
                    }
                  />
                }
              />
            );
          })}
        </ListGroup>
      )}
      {editedIndex !== undefined && (
        <SlotEditorSheet
          slot={slots.at(editedIndex)}
          onSave={slot => form.setFieldValue(`slots.${editedIndex}`, slot)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
