import { useCallback, useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { App } from '../App';
import { AppText } from '../src/components/text/AppText';
import type { Services } from '../src/services/services';
import { useTheme } from '../src/themes/ThemeProvider';
import type { FakePush } from './FakePush';
import { watchSentMessages } from './sent-messages';

const BANNER_DURATION_MS = 12_000;

interface DevBanner {
  source: string;
  title: string | null;
  body: string;
  onPress?: () => void;
}

interface DevAppProps {
  services: Services & { push: FakePush };
  /** 'all' draws texts, emails and pushes, 'push' only pushes, and any other value nothing. */
  banners: string;
}

/** The app, with the latest text, email or push drawn over it. */
export function DevApp({ services, banners }: DevAppProps) {
  const [banner, setBanner] = useState<DevBanner>();
  const dismissBanner = useCallback(() => setBanner(undefined), []);

  useEffect(() => {
    if (banners !== 'all' && banners !== 'push') {
      return;
    }
    return services.push.onSend(message =>
      setBanner({
        source: 'Notification',
        title: message.payload.title,
        body: message.payload.body,
        onPress: () => services.push.deliverMessage(message),
      }),
    );
  }, [services, banners]);

  useEffect(() => {
    if (banners !== 'all') {
      return;
    }
    return watchSentMessages(
      services.apiUrl,
      ({ channel, recipient, subject, body }) =>
        setBanner({
          source: `${channel === 'sms' ? 'Text' : 'Email'} to ${recipient}`,
          title: subject,
          body: body.replaceAll('\n\n', '\n'),
        }),
    );
  }, [services, banners]);

  return (
    <SafeAreaProvider>
      <App services={services} />
      {banner && <DevBannerView banner={banner} onDismiss={dismissBanner} />}
    </SafeAreaProvider>
  );
}

function DevBannerView({
  banner,
  onDismiss,
}: {
  banner: DevBanner;
  onDismiss: () => void;
}) {
  const { tw } = useTheme();

  useEffect(() => {
    const timer = setTimeout(onDismiss, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, onDismiss]);

  function handlePress() {
    banner.onPress?.();
    onDismiss();
  }

  return (
    <SafeAreaView edges={['top']} style={tw`absolute inset-x-2 top-2`}>
      <View testID="dev-banner" style={tw`flex-row rounded-card bg-text`}>
        <Pressable
          role="button"
          onPress={handlePress}
          style={tw`flex-1 py-3 pl-4`}
        >
          <AppText variant="badge" color="primary">
            {banner.source}
          </AppText>
          {banner.title ? (
            <AppText weight="semibold" color="background">
              {banner.title}
            </AppText>
          ) : null}
          <AppText variant="caption" color="background">
            {banner.body}
          </AppText>
        </Pressable>
        <Pressable
          role="button"
          aria-label="Dismiss banner"
          onPress={onDismiss}
          style={tw`p-4`}
        >
          <AppText color="background">×</AppText>
        </Pressable>
      </View>
    </SafeAreaView>
  );
}
