import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../components/buttons/AppPressable';
import { Avatar } from '../../components/images/Avatar';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useMembership } from '../../hooks/useMembership';
import { useListMembershipsQuery } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { CenterSwitcher } from '../auth/CenterSwitcher';
import { NewInviteNotice } from '../auth/NewInviteNotice';
import { OrphanedMessagesBanner } from '../auth/OrphanedMessagesBanner';

export interface TabHeaderProps {
  title: string;
  /** The line above the title. Defaults to the center's name. */
  overline?: string;
  /** Replaces the avatar that opens Settings. */
  headerAction?: ReactNode;
}

export function TabHeader({ title, overline, headerAction }: TabHeaderProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { name, center } = useMembership();
  const memberships = useListMembershipsQuery().data?.items ?? [];
  const hasSwitcher = memberships.length > 1;
  const caption = hasSwitcher ? overline : (overline ?? center.name);
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          {hasSwitcher && <CenterSwitcher memberships={memberships} />}
          {caption ? <Caption numberOfLines={1}>{caption}</Caption> : null}
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        </View>
        {headerAction ?? (
          <AppPressable
            aria-label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
            style={tw`rounded-full`}
          >
            <Avatar name={name} />
          </AppPressable>
        )}
      </View>
      <OrphanedMessagesBanner />
      <NewInviteNotice />
    </>
  );
}
