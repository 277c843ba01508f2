import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { PhoneField } from '../../../components/inputs/PhoneField';
import { TextField } from '../../../components/inputs/TextField';
import { Card } from '../../../components/layout/Card';
import { useMembership } from '../../../hooks/useMembership';
import type { ImportRowSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { CellIssues } from '../table/CellIssues';
import { buildGuardianValues } from './row-form';
import type { RowForm } from './useRowForm';

type GuardianValues = RowForm['values']['guardians'][number];

export function GuardianFields({
  row,
  siblingRow,
  form,
}: {
  row: ImportRowSchema;
  siblingRow?: ImportRowSchema;
  form: RowForm;
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { countryCode } = useMembership().center;
  const { value: guardians, onChange: setGuardians } =
    form.bindField('guardians');
  const hasPhone = guardians.some(({ phone }) => phone.text !== '');
  const issues = hasPhone
    ? row.issues.filter(({ code }) => code !== 'missing_phone')
    : row.issues;

  function bindGuardianField<Name extends keyof GuardianValues>(
    guardian: GuardianValues,
    index: number,
    name: Name,
  ) {
    const path = `guardians.${index}.${name}`;
    return {
      value: guardian[name],
      onChange: (value: GuardianValues[Name]) =>
        form.setFieldValue(path, value),
      error: form.getFieldError(path),
    };
  }

  return (
    <>
      <SectionHeader
        title={t('imports.editor.guardians')}
        action={{
          label: t('common.add'),
          accessibilityLabel: t('imports.editor.addGuardian'),
          onPress: () =>
            setGuardians([...guardians, buildGuardianValues(countryCode)]),
        }}
      />
      <CellIssues row={{ ...row, issues }} cell="guardians" />
      {siblingRow && (
        <Button
          isCompact
          variant="secondary"
          label={t('imports.editor.copyGuardians', {
            name: siblingRow.studentName,
          })}
          onPress={() =>
            setGuardians(
              siblingRow.guardians
                .filter(guardian => guardian.phone)
                .map(guardian => buildGuardianValues(countryCode, guardian)),
            )
          }
        />
      )}
      {guardians.map((guardian, index) => (
        <Card key={index} style={tw`bg-sheet`}>
          <PhoneField
            label={t('imports.editor.phone')}
            {...bindGuardianField(guardian, index, 'phone')}
          />
          <TextField
            label={t('imports.editor.guardianName')}
            autoCapitalize="words"
            autoCorrect={false}
            {...bindGuardianField(guardian, index, 'name')}
          />
          <TextField
            label={t('imports.editor.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...bindGuardianField(guardian, index, 'email')}
          />
          {guardians.length > 1 && (
            <Button
              isCompact
              variant="dangerText"
              label={t('imports.editor.removeGuardian')}
              onPress={() =>
                setGuardians(guardians.filter(other => other !== guardian))
              }
            />
          )}
        </Card>
      ))}
    </>
  );
}
