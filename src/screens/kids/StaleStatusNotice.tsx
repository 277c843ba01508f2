import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/images/Icon';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../themes/ThemeProvider';
import { joinDetails } from '../../utils/details';

export function StaleStatusNotice({ staleSince }: { staleSince: number }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate, formatTime, getLocalDate } = useFormats();
  const today = useToday();
  const date = getLocalDate(staleSince);
  const time = joinDetails(
    date !== today && formatDate(date, 'short'),
    formatTime(staleSince),
  );
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Icon icon={CloudOff} size={18} color="warningText" />
      <Caption weight="semibold" color="warningText" style={tw`shrink`}>
        {t('kids.stale', { time })}
      </Caption>
    </View>
  );
}
