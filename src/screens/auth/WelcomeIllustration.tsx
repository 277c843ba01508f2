import BellRing from 'lucide-react-native/icons/bell-ring';
import CarFront from 'lucide-react-native/icons/car-front';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle } from '../../components/images/IconCircle';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useTheme } from '../../themes/ThemeProvider';
import { useIsShortWindow } from '../../themes/useIsShortWindow';

const RING_DIAMETERS = [430, 312, 196];

const EXAMPLES = [
  { name: 'checkIn', icon: Check, tone: 'primary', alignment: 'self-start' },
  { name: 'ready', icon: BellRing, tone: 'warning', alignment: 'self-end' },
  {
    name: 'arrived',
    icon: CarFront,
    tone: 'info',
    alignment: 'ml-2 self-start',
  },
] as const;

export function WelcomeIllustration() {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const examples = useIsShortWindow() ? EXAMPLES.slice(0, -1) : EXAMPLES;
  return (
    <View
      aria-hidden
      style={tw`grow items-center justify-evenly gap-2.5 overflow-hidden rounded-sheet bg-primarySurface p-4`}
    >
      {RING_DIAMETERS.map(diameter => (
        <View
          key={diameter}
          style={[
            tw`absolute rounded-full bg-primary opacity-15`,
            { width: diameter, height: diameter },
          ]}
        />
      ))}
      {examples.map(({ name, icon, tone, alignment }) => (
        <View
          key={name}
          style={[
            tw`w-[90%] flex-row items-center gap-3 rounded-card bg-surfaceRaised px-3.5 py-3 ${alignment}`,
            { boxShadow: `0 8px 20px ${colors.shadow}` },
          ]}
        >
          <IconCircle icon={icon} tone={tone} />
          <View style={tw`flex-1`}>
            <AppText
              weight="semibold"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {t(`auth.welcome.examples.${name}.title`)}
            </AppText>
            <Caption allowFontScaling={false} numberOfLines={1}>
              {t(`auth.welcome.examples.${name}.detail`)}
            </Caption>
          </View>
        </View>
      ))}
    </View>
  );
}
