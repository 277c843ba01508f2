import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { TextField } from '../../../components/inputs/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { Caption } from '../../../components/text/Caption';
import { ErrorText } from '../../../components/text/ErrorText';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { ImportRowSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { useWindowSize } from '../../../themes/useWindowSize';
import { CellIssues } from '../table/CellIssues';
import { GuardianFields } from './GuardianFields';
import { SlotFields } from './SlotFields';
import { MAX_GRADE_LENGTH } from './row-form';
import { useRowForm } from './useRowForm';

interface RowEditorSheetProps {
  importId: string;
  row: ImportRowSchema;
  /** A row whose guardians the admin can copy into the form. */
  siblingRow?: ImportRowSchema;
  onClose: () => void;
}

export function RowEditorSheet({
  importId,
  row,
  siblingRow,
  onClose,
}: RowEditorSheetProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const isReadOnly = useIsReadOnly();
  const { form, skipRow, isSkipping } = useRowForm(importId, row, onClose);

  return (
    <FormSheet
      title={t('imports.editor.title', { rowNumber: row.rowNumber })}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={form.submitError} isCentered />
          <ButtonRow>
            {!row.skipReason && (
              <Button
                variant="secondary"
                label={t('imports.editor.skip')}
                isBusy={isSkipping}
                isDisabled={isReadOnly}
                onPress={skipRow}
              />
            )}
            <Button
              label={t(
                row.skipReason ? 'imports.editor.include' : 'common.save',
              )}
              isBusy={form.isSubmitting}
              isDisabled={isReadOnly}
              onPress={form.submit}
            />
          </ButtonRow>
        </>
      }
    >
      <View style={tw`rounded-panel bg-surface px-3.5 py-2.5`}>
        <Caption weight="semibold" color="text">
          {row.skipReason
            ? t(`imports.skipReasons.${row.skipReason}`)
            : t('imports.editor.source')}
        </Caption>
        <Caption>{row.sourceText}</Caption>
      </View>
      <CellIssues row={row} cell="student" />
      <View style={tw.style('gap-3', !isNarrow && 'flex-row')}>
        <View style={!isNarrow && tw`flex-3`}>
          <TextField
            label={t('imports.editor.studentName')}
            autoCapitalize="words"
            autoCorrect={false}
            {...form.bindField('studentName')}
          />
        </View>
        <View style={!isNarrow && tw`flex-1`}>
          <TextField
            label={t('imports.fields.grade')}
            maxLength={MAX_GRADE_LENGTH}
            {...form.bindField('grade')}
          />
        </View>
      </View>
      <GuardianFields row={row} siblingRow={siblingRow} form={form} />
      <SlotFields row={row} form={form} />
    </FormSheet>
  );
}
