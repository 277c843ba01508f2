import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/images/IconCircle';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SlotRow } from './SlotRow';
import {
  SlotSelectionSheet,
  type SlotSelectionProps,
} from './SlotSelectionSheet';

/** The slots in which a new student will be enrolled. */
export function SlotSelectionField(props: SlotSelectionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowProps = { hasChevron: true, onPress: () => setIsSheetOpen(true) };

  return (
    <>
      <FieldFrame label={t('schedule.selection.label')}>
        <ListGroup>
          {props.value.map(slot => (
            <SlotRow key={slot.id} slot={slot} {...rowProps} />
          ))}
          {props.value.length === 0 && (
            <ListRow
              leading={<IconCircle icon={CalendarPlus} tone="info" />}
              title={t('schedule.selection.choose')}
              subtitle={t('schedule.selection.hint')}
              {...rowProps}
            />
          )}
        </ListGroup>
      </FieldFrame>
      {isSheetOpen && (
        <SlotSelectionSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
