import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Logo } from '../../components/images/Logo';
import { AppText } from '../../components/text/AppText';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  inviteLinkHandled,
  selectInviteAudience,
} from '../../redux/slices/auth-slice';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { AuthScreen } from './AuthScreen';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const dispatch = useAppDispatch();
  const inviteAudience = useAppSelector(selectInviteAudience);

  useEffect(() => {
    if (inviteAudience) {
      navigation.navigate(
        inviteAudience === 'staff' ? 'StaffSignIn' : 'PhoneSignIn',
      );
      dispatch(inviteLinkHandled());
    }
  }, [inviteAudience, navigation, dispatch]);

  return (
    <AuthScreen
      footer={
        <>
          <Button
            label={t('auth.welcome.parent')}
            onPress={() => navigation.navigate('PhoneSignIn')}
          />
          <Button
            variant="secondary"
            label={t('auth.welcome.staff')}
            onPress={() => navigation.navigate('StaffSignIn')}
          />
        </>
      }
    >
      <View style={tw`mb-1 flex-row items-center gap-2`}>
        <Logo size={36} />
        <AppText weight="bold" style={tw`text-[21px] leading-7`}>
          {t('common.appName')}
        </AppText>
      </View>
      <WelcomeIllustration />
      <AppText
        role="heading"
        variant={isNarrow ? 'title' : 'display'}
        style={tw`mt-3`}
      >
        {t('auth.welcome.title')}
      </AppText>
      <AppText color="textSecondary">{t('auth.welcome.description')}</AppText>
    </AuthScreen>
  );
}
