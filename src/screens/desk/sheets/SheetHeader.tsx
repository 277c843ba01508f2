import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { PersonHeader } from '../../../components/headers/PersonHeader';
import { useMembership } from '../../../hooks/useMembership';
import { useEntryTexts } from '../useEntryTexts';
import type { SheetContentProps } from './sheet-props';

/** The student's name and status, with a link to their profile. */
export function SheetHeader({ entry, now, onDone }: SheetContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMembership();
  const { describeForSheet } = useEntryTexts();

  function openProfile() {
    onDone();
    navigation.navigate('StudentDetail', { studentId: entry.student.id });
  }

  return (
    <PersonHeader
      name={entry.student.name}
      subtitle={describeForSheet(entry, now)}
      trailing={
        role !== 'tutor' && (
          <IconButton
            icon={ChevronRight}
            label={t('desk.actions.openProfile')}
            onPress={openProfile}
          />
        )
      }
    />
  );
}
