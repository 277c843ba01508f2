import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { showToast } from '../../components/feedback/toast';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useForm } from '../../hooks/useForm';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type {
  SlotSeatsSchema,
  UpdateSlotBody,
} from '../../redux/api/generated-api';
import {
  useGetSlotQuery,
  useUpdateSlotMutation,
} from '../../redux/api/scheduling-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { FormScreen } from '../common/FormScreen';
import { StackScreen } from '../common/StackScreen';
import { SlotFormFields } from './SlotFormFields';
import { parseSeatConflict } from './seat-conflicts';
import { createSlotFormSchema } from './slot-form';

export function EditSlotScreen({ route }: RootScreenProps<'EditSlot'>) {
  const { t } = useTranslation();
  const slotQuery = useGetSlotQuery({ id: route.params.slotId });
  if (slotQuery.currentData) {
    return <EditSlotForm slot={slotQuery.currentData.slot} />;
  }
  return (
    <StackScreen title={t('schedule.slotForm.editTitle')}>
      <QueryBoundary query={slotQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {() => null}
      </QueryBoundary>
    </StackScreen>
  );
}

function EditSlotForm({ slot }: { slot: SlotSeatsSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const [updateSlot] = useUpdateSlotMutation();
  const [conflict, setConflict] = useState<{
    body: UpdateSlotBody;
    enrolledCount: number;
  }>();

  async function saveSlot(updateSlotBody: UpdateSlotBody) {
    await updateSlot({ id: slot.id, updateSlotBody }).unwrap();
    showToast(t('schedule.slotForm.updated'));
    navigation.goBack();
  }

  const form = useForm({
    initialValues: {
      subject: slot.subject,
      weekdays: [slot.weekday],
      startTime: slot.startTime,
      endTime: slot.endTime,
      capacity: String(slot.capacity),
    },
    schema: createSlotFormSchema(t),
    async onSubmit({ weekdays, ...fields }) {
      const body = { ...fields, weekday: weekdays[0] ?? slot.weekday };
      try {
        await saveSlot(body);
      } catch (error) {
        setConflict({
          body,
          enrolledCount: parseSeatConflict(error).enrolledCount,
        });
      }
    },
  });

  const { weekdays, startTime, endTime } = form.values;
  const isRescheduled =
    weekdays[0] !== slot.weekday ||
    startTime !== slot.startTime ||
    endTime !== slot.endTime;

  return (
    <FormScreen
      title={t('schedule.slotForm.editTitle')}
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !conflict }}
      submitLabel={t('common.save')}
      isSubmitDisabled={isReadOnly}
    >
      <SlotFormFields form={form} isSingleWeekday />
      {isRescheduled && slot.enrolledCount > 0 && (
        <Banner
          tone="info"
          icon={Bell}
          message={t('schedule.slotForm.rescheduleNotice', {
            count: slot.enrolledCount,
          })}
        />
      )}
      {conflict && (
        <ConfirmSheet
          icon={Users}
          title={t('schedule.slotForm.overfillTitle')}
          description={t('schedule.slotForm.overfillDescription', {
            enrolledCount: conflict.enrolledCount,
            count: conflict.body.capacity,
          })}
          confirmLabel={t('schedule.slotForm.overfillConfirm')}
          onConfirm={() => saveSlot({ ...conflict.body, allowOverfill: true })}
          onClose={() => setConflict(undefined)}
        />
      )}
    </FormScreen>
  );
}
