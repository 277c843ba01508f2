import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import { IconCircle } from '../../../components/images/IconCircle';
import { DateField } from '../../../components/inputs/DateField';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { TimeRangeFields } from '../../../components/inputs/TimeRangeFields';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { useForm } from '../../../hooks/useForm';
import { useFormats } from '../../../hooks/useFormats';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useToday';
import {
  useCreateShiftMutation,
  useUpdateShiftMutation,
} from '../../../redux/api/generated-api';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { addDays, getWeekday } from '../../../utils/dates';
import { FormScreen } from '../../common/FormScreen';
import { AssigneeField } from './AssigneeField';
import { SeriesScopeField } from './SeriesScopeField';
import { ShiftConflictWarnings } from './ShiftConflictWarnings';
import {
  buildNewShiftValues,
  buildShiftBody,
  buildShiftValues,
  createShiftFormSchema,
  MAX_SERIES_DAY_COUNT,
} from './shift-form';
import { WEEK_DAY_COUNT } from './shift-weeks';

const DEFAULT_SERIES_DAY_COUNT = 12 * WEEK_DAY_COUNT;

export function ShiftFormScreen({ route }: RootScreenProps<'ShiftForm'>) {
  const { shift, date, staffId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const { timezone } = useMembership().center;
  const { formatWeekday } = useFormats();
  const idempotencyKey = useIdempotencyKey();
  const [createShift] = useCreateShiftMutation();
  const [updateShift] = useUpdateShiftMutation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    initialValues: shift
      ? buildShiftValues(shift, timezone)
      : buildNewShiftValues(date ?? today, staffId),
    schema: createShiftFormSchema(t, timezone),
    async onSubmit(output) {
      const body = buildShiftBody(output, timezone);
      if (shift) {
        const keepsAssignee = body.staffId === shift.staffId;
        await updateShift({
          id: shift.id,
          updateShiftBody: { ...body, keepsAssignee },
        }).unwrap();
      } else {
        await createShift({
          createShiftBody: { ...body, idempotencyKey },
        }).unwrap();
      }
      setIsSaved(true);
      showToast(t('team.shiftForm.saved'));
      navigation.goBack();
    },
  });
  const { values } = form;
  const draft = buildShiftBody(values, timezone);
  const closesCover =
    shift?.status === 'cover_open' &&
    draft.staffId !== null &&
    draft.staffId !== shift.staffId;

  async function changeIsWeekly(isWeekly: boolean) {
    await form.setFieldValue(
      'repeatUntil',
      isWeekly ? addDays(values.date, DEFAULT_SERIES_DAY_COUNT) : '',
    );
    await form.setFieldValue('isWeekly', isWeekly);
  }

  return (
    <FormScreen
      title={t(shift ? 'team.shiftForm.editTitle' : 'team.shiftForm.addTitle')}
      form={form}
      submitLabel={t('team.shiftForm.save')}
      isSubmitDisabled={isReadOnly}
    >
      <DateField
        label={t('team.shiftForm.date')}
        today={today}
        {...form.bindField('date')}
      />
      <TimeRangeFields canEndNextDay {...form.bindField('times')} />
      <AssigneeField
        date={values.date}
        hint={closesCover ? t('team.shiftForm.closesCover') : undefined}
        {...form.bindField('staffId')}
      />
      {/* The draft overlaps its own shift once the server stores it, even before the response. */}
      {!form.isSubmitting && !isSaved && (
        <ShiftConflictWarnings
          draft={{ ...draft, idempotencyKey }}
          shiftId={shift?.id}
        />
      )}
      {!shift && (
        <ListGroup>
          <SwitchRow
            leading={<IconCircle icon={Repeat} tone="info" />}
            title={t('team.shiftForm.repeat')}
            subtitle={formatWeekday(getWeekday(values.date), 'plural')}
            value={values.isWeekly}
            onChange={changeIsWeekly}
          />
        </ListGroup>
      )}
      {values.isWeekly && (
        <DateField
          label={t('team.shiftForm.repeatUntil')}
          today={today}
          minDate={addDays(values.date, WEEK_DAY_COUNT)}
          maxDate={addDays(values.date, MAX_SERIES_DAY_COUNT)}
          {...form.bindField('repeatUntil')}
        />
      )}
      {shift?.seriesId ? (
        <FieldFrame label={t('team.shiftForm.scope')}>
          <SeriesScopeField {...form.bindField('includesFollowing')} />
        </FieldFrame>
      ) : null}
    </FormScreen>
  );
}
