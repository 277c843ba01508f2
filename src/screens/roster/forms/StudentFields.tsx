import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/inputs/TextField';
import { MAX_NAME_LENGTH } from './form-schemas';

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
      <TextField
        label={t('roster.student.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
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
