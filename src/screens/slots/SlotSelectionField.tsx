import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { IconCircle } from '../../components/images/IconCircle';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SlotRow } from './SlotRow';
import {
  SlotSelectionSheet,
  type SlotSelectionProps,
} from './SlotSelectionSheet';
import { useSlotFormats } from './useSlotFormats';

/** The slots in which a new student will be enrolled. */
export function SlotSelectionField(props: SlotSelectionProps) {
  const { t } = useTranslation();
  const { formatSlotTime } = useSlotFormats();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { value, onChange } = props;

  return (
    <>
      <FieldFrame label={t('schedule.selection.label')}>
        <ListGroup>
          {value.map(slot => (
            <SlotRow
              key={slot.id}
              slot={slot}
              action={
                <IconButton
                  icon={CircleMinus}
                  label={t('schedule.selection.remove', {
                    time: formatSlotTime(slot),
                  })}
                  onPress={() =>
                    onChange(value.filter(({ id }) => id !== slot.id))
                  }
                />
              }
            />
          ))}
          <ListRow
            hasChevron
            leading={<IconCircle icon={CalendarPlus} tone="info" />}
            title={t('schedule.selection.choose')}
            subtitle={t('schedule.selection.hint')}
            onPress={() => setIsSheetOpen(true)}
          />
        </ListGroup>
      </FieldFrame>
      {isSheetOpen && (
        <SlotSelectionSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
