import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { useForm } from '../../hooks/useForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useCreateSlotBatchMutation } from '../../redux/api/generated-api';
import { FormScreen } from '../common/FormScreen';
import { SlotFormFields } from './SlotFormFields';
import { createSlotFormSchema, type SlotFormValues } from './slot-form';

const INITIAL_VALUES: SlotFormValues = {
  subject: '',
  weekdays: [],
  startTime: '16:00',
  endTime: '17:00',
  capacity: '6',
};

export function AddSlotScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const idempotencyKey = useIdempotencyKey();
  const [createSlotBatch] = useCreateSlotBatchMutation();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: createSlotFormSchema(t),
    async onSubmit(values) {
      const { items } = await createSlotBatch({
        createSlotBatchBody: { ...values, idempotencyKey },
      }).unwrap();
      showToast(t('schedule.slotForm.created', { count: items.length }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('schedule.slotForm.addTitle')}
      form={form}
      submitLabel={t('schedule.slotForm.create', {
        count: form.values.weekdays.length || 1,
      })}
      isSubmitDisabled={isReadOnly}
    >
      <SlotFormFields form={form} />
    </FormScreen>
  );
}
