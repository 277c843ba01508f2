import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showToast } from '../../../components/feedback/toast';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Avatar } from '../../../components/images/Avatar';
import { TextField } from '../../../components/inputs/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useForm } from '../../../hooks/useForm';
import { useFormats } from '../../../hooks/useFormats';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { useUpdateStudentMutation } from '../../../redux/api/roster-api';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { FormScreen } from '../../common/FormScreen';
import { StudentBoundary } from '../StudentBoundary';
import { StudentFields } from './StudentFields';
import { createStudentSchema } from './form-schemas';

const MAX_STAFF_NOTES_LENGTH = 2000;

function EditStudentForm({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPhone } = useFormats();
  const isReadOnly = useIsReadOnly();
  const [updateStudent] = useUpdateStudentMutation();
  const form = useForm({
    initialValues: {
      name: student.name,
      grade: student.grade ?? '',
      staffNotes: student.staffNotes ?? '',
    },
    schema: createStudentSchema(t).extend({ staffNotes: z.string() }),
    async onSubmit(updateStudentBody) {
      await updateStudent({ id: student.id, updateStudentBody }).unwrap();
      navigation.goBack();
      showToast(t('roster.saved'));
    },
  });

  return (
    <FormScreen
      title={t('roster.student.editTitle')}
      form={form}
      submitLabel={t('common.save')}
      isSubmitDisabled={isReadOnly}
    >
      <StudentFields bindField={form.bindField} />
      <TextField
        multiline
        label={t('roster.student.notes')}
        hint={t('roster.student.notesHint')}
        maxLength={MAX_STAFF_NOTES_LENGTH}
        {...form.bindField('staffNotes')}
      />
      {student.guardians.length > 0 && (
        <SectionHeader title={t('roster.detail.guardians')} />
      )}
      <ListGroup>
        {student.guardians.map(guardian => (
          <ListRow
            key={guardian.id}
            hasChevron
            leading={<Avatar name={guardian.name} />}
            title={guardian.name}
            subtitle={formatPhone(guardian.phone)}
            onPress={() =>
              navigation.navigate('EditGuardian', {
                studentId: student.id,
                guardianId: guardian.id,
              })
            }
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}

export function EditStudentScreen({ route }: RootScreenProps<'EditStudent'>) {
  return (
    <StudentBoundary studentId={route.params.studentId}>
      {student => <EditStudentForm student={student} />}
    </StudentBoundary>
  );
}
