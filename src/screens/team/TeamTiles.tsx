import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pin from 'lucide-react-native/icons/pin';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle } from '../../components/images/IconCircle';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import type {
  CertificationSchema,
  TimeOffSchema,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import type { Tone } from '../../themes/colors';
import { useWindowSize } from '../../themes/useWindowSize';

interface TeamTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  notice?: string;
  onPress: () => void;
}

function TeamTile({ icon, tone, label, notice, onPress }: TeamTileProps) {
  const { tw } = useTheme();
  const { isNarrow, isTablet } = useWindowSize();
  // Half of a phone's width is too little for the spacing of a ListRow.
  const isCompact = !isNarrow && !isTablet;
  return (
    <Card
      variant="filled"
      onPress={onPress}
      style={tw.style(
        'min-h-16 grow flex-row items-center py-2',
        isCompact && 'gap-2 pl-2.5 pr-0',
        isNarrow ? 'w-full' : 'w-2/5',
      )}
    >
      <IconCircle icon={icon} tone={tone} size={isCompact ? 34 : 40} />
      <View style={tw`flex-1`}>
        <AppText weight="semibold" style={tw.style(isCompact && 'text-[15px]')}>
          {label}
        </AppText>
        {notice ? (
          <AppText variant="badge" color="warningText">
            {notice}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

interface TeamTilesProps {
  timeOffList: TimeOffSchema[];
  certifications: CertificationSchema[];
}

export function TeamTiles({ timeOffList, certifications }: TeamTilesProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const pendingCount = timeOffList.filter(
    ({ status }) => status === 'pending',
  ).length;
  const renewalCount = certifications.filter(
    ({ status }) => status !== 'valid',
  ).length;
  return (
    <View style={tw`flex-row flex-wrap gap-x-2 gap-y-3`}>
      <TeamTile
        icon={CalendarClock}
        tone="info"
        label={t('team.availability.title')}
        onPress={() => navigation.navigate('Availability')}
      />
      <TeamTile
        icon={TreePalm}
        tone="primary"
        label={t('team.timeOff.title')}
        notice={
          pendingCount > 0
            ? t('team.timeOff.pendingCount', { count: pendingCount })
            : undefined
        }
        onPress={() => navigation.navigate('TimeOff')}
      />
      <TeamTile
        icon={Award}
        tone="warning"
        label={t('team.certifications.title')}
        notice={
          renewalCount > 0
            ? t('team.certifications.renewalCount', { count: renewalCount })
            : undefined
        }
        onPress={() => navigation.navigate('Certifications')}
      />
      <TeamTile
        icon={Pin}
        tone="accent"
        label={t('team.board.title')}
        onPress={() => navigation.navigate('TeamBoard')}
      />
    </View>
  );
}
