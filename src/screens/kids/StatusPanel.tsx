import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/images/Icon';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES } from '../../themes/colors';
import type { StatusLabel } from './useAttendanceLabels';

interface StatusPanelProps extends StatusLabel {
  children?: ReactNode;
}

export function StatusPanel({
  tone,
  icon,
  title,
  time,
  detail,
  children,
}: StatusPanelProps) {
  const { tw } = useTheme();
  const { text } = TONES[tone];
  // The neutral tone's own surface does not stand out on a dark card.
  const surface = tone === 'neutral' ? 'surface' : TONES[tone].surface;
  const titleColor = tone === 'neutral' ? 'text' : text;
  return (
    <View style={tw`gap-1.5 rounded-panel px-3.5 py-3 bg-${surface}`}>
      <View style={tw`flex-row items-start gap-2`}>
        <View style={tw`pt-px`}>
          <Icon icon={icon} size={22} color={titleColor} />
        </View>
        <View
          style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2`}
        >
          <AppText variant="heading" color={titleColor} style={tw`shrink`}>
            {title}
          </AppText>
          {time ? (
            <Caption weight="semibold" color={text}>
              {time}
            </Caption>
          ) : null}
        </View>
      </View>
      {detail ? <Caption color={text}>{detail}</Caption> : null}
      {children}
    </View>
  );
}
