import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/inputs/SelectField';
import { TextField } from '../../../components/inputs/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import type {
  DateOrder,
  ImportJobSchema,
} from '../../../redux/api/generated-api';
import { listColumns } from '../preview/mapping-summary';
import type { SettingsForm } from './useSettingsForm';

const DATE_ORDERS: DateOrder[] = ['month_first', 'day_first'];

/** The questions that this file leaves open. */
export function OptionFields({
  job,
  form,
}: {
  job: ImportJobSchema;
  form: SettingsForm;
}) {
  const { t } = useTranslation();
  const hasNotes = [...listColumns(job), ...form.values.columns].some(
    ({ field }) => field === 'notes',
  );
  const { newSlotCount, unlistedEnrollmentCount } = job.summary;

  return (
    <>
      {job.layout.isSessionLengthAssumed && (
        <TextField
          label={t('imports.settings.sessionMinutes')}
          hint={t('imports.settings.sessionMinutesHint')}
          inputMode="numeric"
          {...form.bindField('sessionMinutes')}
        />
      )}
      {newSlotCount > 0 && (
        <TextField
          label={t('imports.settings.capacity')}
          hint={t('imports.settings.capacityHint')}
          inputMode="numeric"
          {...form.bindField('slotCapacity')}
        />
      )}
      {job.layout.assumedDateOrder && (
        <SelectField
          label={t('imports.settings.dateOrder')}
          options={DATE_ORDERS.map(value => ({
            value,
            label: t(`imports.settings.dateOrders.${value}`),
          }))}
          {...form.bindField('dateOrder')}
        />
      )}
      {(hasNotes || unlistedEnrollmentCount > 0) && (
        <ListGroup>
          {hasNotes && (
            <SwitchRow
              title={t('imports.settings.keepsNotes')}
              subtitle={t('imports.settings.keepsNotesHint')}
              {...form.bindField('keepsNotes')}
            />
          )}
          {unlistedEnrollmentCount > 0 && (
            <SwitchRow
              title={t('imports.settings.replacesSlots')}
              subtitle={t('imports.settings.replacesSlotsHint')}
              {...form.bindField('replacesSlots')}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
