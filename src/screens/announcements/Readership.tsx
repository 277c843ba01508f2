import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Icon } from '../../components/images/Icon';
import { Caption } from '../../components/text/Caption';
import type { ReadershipSchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';

export function Readership({ readFamilyCount, familyCount }: ReadershipSchema) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  if (familyCount === 0) {
    return <Caption>{t('announcements.noFamilies')}</Caption>;
  }
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-1.5`}>
        <Icon icon={Eye} size={16} color="primaryText" />
        <Caption weight="semibold" color="primaryText" style={tw`flex-1`}>
          {t('announcements.readBy', { readFamilyCount, count: familyCount })}
        </Caption>
      </View>
      <ProgressBar fraction={readFamilyCount / familyCount} />
    </View>
  );
}
