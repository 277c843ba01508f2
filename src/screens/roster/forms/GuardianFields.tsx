import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ChipSelect } from '../../../components/inputs/ChipSelect';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { NameField } from '../../../components/inputs/NameField';
import { PhoneField } from '../../../components/inputs/PhoneField';
import { TextField } from '../../../components/inputs/TextField';
import { LANGUAGES } from '../../../i18n/i18n';
import type { GuardianValues } from './form-schemas';

type FieldName = keyof GuardianValues;

interface GuardianFieldsProps {
  values: GuardianValues;
  onChange: (fieldName: FieldName, value: GuardianValues[FieldName]) => void;
  getError: (fieldName: FieldName) => string | undefined;
  isDisabled?: boolean;
}

/** Autofill is off, because it would offer the staff member's own details. */
export function GuardianFields({
  values,
  onChange,
  getError,
  isDisabled,
}: GuardianFieldsProps) {
  const { t } = useTranslation();
  const phoneRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);

  function bindField<Name extends FieldName>(fieldName: Name) {
    return {
      value: values[fieldName],
      onChange: (value: GuardianValues[Name]) => onChange(fieldName, value),
      error: getError(fieldName),
      isDisabled,
    };
  }

  return (
    <>
      <NameField
        label={t('roster.guardian.name')}
        onSubmitEditing={() => phoneRef.current?.focus()}
        {...bindField('name')}
      />
      <PhoneField
        ref={phoneRef}
        label={t('roster.guardian.phone')}
        hint={t('roster.guardian.phoneHint')}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
        {...bindField('phone')}
      />
      <TextField
        ref={emailRef}
        label={t('roster.guardian.email')}
        hint={t('roster.guardian.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        {...bindField('email')}
      />
      <FieldFrame label={t('roster.guardian.language')}>
        <ChipSelect
          isWrapping
          options={LANGUAGES.map(language => ({
            value: language,
            label: t(`roster.guardian.languages.${language}`),
            isDisabled,
          }))}
          value={values.inviteLocale}
          onChange={language => onChange('inviteLocale', language)}
        />
      </FieldFrame>
    </>
  );
}
