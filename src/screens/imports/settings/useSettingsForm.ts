import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../../components/feedback/toast';
import { useForm } from '../../../hooks/useForm';
import type {
  DateOrder,
  ImportColumnBody,
  ImportJobSchema,
} from '../../../redux/api/generated-api';
import { useUpdateImportMutation } from '../../../redux/api/imports-api';

const SESSION_MINUTES_RANGE = { min: 5, max: 600 };
const CAPACITY_RANGE = { min: 1, max: 10_000 };
const NO_CHANGED_COLUMNS: ImportColumnBody[] = [];

export type SettingsForm = ReturnType<typeof useSettingsForm>;

export function useSettingsForm({ id, options, layout }: ImportJobSchema) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateImport] = useUpdateImportMutation();

  function createIntegerSchema({ min, max }: { min: number; max: number }) {
    const message = t('imports.settings.outOfRange', { min, max });
    return z.coerce
      .number(message)
      .int(message)
      .min(min, message)
      .max(max, message);
  }

  return useForm({
    initialValues: {
      sessionMinutes: String(options.sessionMinutes),
      slotCapacity: String(options.slotCapacity),
      dateOrder: layout.assumedDateOrder,
      keepsNotes: options.keepsNotes,
      replacesSlots: options.replacesSlots,
      columns: NO_CHANGED_COLUMNS,
    },
    schema: z.object({
      sessionMinutes: createIntegerSchema(SESSION_MINUTES_RANGE),
      slotCapacity: createIntegerSchema(CAPACITY_RANGE),
      dateOrder: z.custom<DateOrder | null>(),
      keepsNotes: z.boolean(),
      replacesSlots: z.boolean(),
      columns: z.custom<ImportColumnBody[]>(),
    }),
    async onSubmit(updateImportBody) {
      await updateImport({ id, updateImportBody }).unwrap();
      navigation.goBack();
      showToast(t('imports.settings.saved'));
    },
  });
}
