import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { NameField } from '../../../components/inputs/NameField';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/inputs/TextField';

const MAX_GRADE_LENGTH = 30;

interface StudentFieldsProps {
  bindField: (
    fieldName: 'name' | 'grade',
  ) => Pick<TextFieldProps, 'value' | 'onChange' | 'error'>;
}

export function StudentFields({ bindField }: StudentFieldsProps) {
  const { t } = useTranslation();
  const gradeRef = useRef<TextInput>(null);
  return (
    <>
      <NameField
        label={t('roster.student.name')}
        onSubmitEditing={() => gradeRef.current?.focus()}
        {...bindField('name')}
      />
      <TextField
        ref={gradeRef}
        label={t('roster.student.grade')}
        placeholder={t('roster.student.gradePlaceholder')}
        maxLength={MAX_GRADE_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
        {...bindField('grade')}
      />
    </>
  );
}
