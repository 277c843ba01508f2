import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Card } from '../../../components/layout/Card';
import { useTheme } from '../../../themes/ThemeProvider';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { FormScreen } from '../../common/FormScreen';
import { SlotSelectionField } from '../../slots/SlotSelectionField';
import { useRosterAccess } from '../useRosterAccess';
import { GuardianFields } from './GuardianFields';
import { LinkGuardiansSheet } from './LinkGuardiansSheet';
import { SiblingPicker } from './SiblingPicker';
import { StudentFields } from './StudentFields';
import { MAX_GUARDIAN_COUNT } from './form-schemas';
import { useAddStudentForm } from './useAddStudentForm';

export function AddStudentScreen({ route }: RootScreenProps<'AddStudent'>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isAdmin, isReadOnly } = useRosterAccess();
  const { form, linkConfirmation, selectSibling, addGuardian, removeGuardian } =
    useAddStudentForm(route.params);
  const { name, siblingId, sharedGuardianIds, guardians } = form.values;
  const guardianCount = sharedGuardianIds.length + guardians.length;

  return (
    <FormScreen
      title={t('roster.addStudent')}
      form={form}
      submitLabel={t('roster.addStudent')}
      isSubmitDisabled={isReadOnly}
    >
      <StudentFields bindField={form.bindField} />
      {isAdmin && (
        <SlotSelectionField studentName={name} {...form.bindField('slots')} />
      )}
      <SectionHeader title={t('roster.detail.guardians')} />
      <SiblingPicker
        siblingId={siblingId}
        onSiblingChange={selectSibling}
        {...form.bindField('sharedGuardianIds')}
      />
      {guardians.map((guardian, index) => {
        const number = sharedGuardianIds.length + index + 1;
        return (
          <Card key={index} style={tw`bg-background`}>
            {guardianCount > 1 && (
              <SectionHeader
                title={t('roster.guardian.numbered', { number })}
                action={{
                  label: t('common.remove'),
                  accessibilityLabel: t('roster.guardian.removeNumbered', {
                    number,
                  }),
                  onPress: () => removeGuardian(index),
                }}
              />
            )}
            <GuardianFields
              values={guardian}
              onChange={(fieldName, value) =>
                form.setFieldValue(`guardians.${index}.${fieldName}`, value)
              }
              getError={fieldName =>
                form.getFieldError(`guardians.${index}.${fieldName}`)
              }
            />
          </Card>
        );
      })}
      {guardianCount < MAX_GUARDIAN_COUNT && (
        <Button
          label={t('roster.guardian.addAnother')}
          variant="text"
          icon={Plus}
          onPress={addGuardian}
        />
      )}
      {linkConfirmation && (
        <LinkGuardiansSheet studentName={name} {...linkConfirmation} />
      )}
    </FormScreen>
  );
}
