import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { Button } from '../../../components/buttons/Button';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { useTheme } from '../../../themes/ThemeProvider';

interface PhotoPreviewProps {
  uri: string;
  onError?: () => void;
}

/** A photo that opens at full height on a tap. */
export function PhotoPreview({ uri, onError }: PhotoPreviewProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const image = (
    <Image
      aria-label={t('team.photo.title')}
      source={{ uri }}
      resizeMode="contain"
      onError={onError}
      style={tw`flex-1`}
    />
  );
  return (
    <>
      <AppPressable
        aria-label={t('team.photo.enlarge')}
        onPress={() => setIsEnlarged(true)}
        style={tw`h-52 overflow-hidden rounded-card bg-input`}
      >
        {image}
      </AppPressable>
      {isEnlarged && (
        <BottomSheet
          title={t('team.photo.title')}
          isScrollable={false}
          footer={
            <Button
              variant="secondary"
              label={t('common.done')}
              onPress={() => setIsEnlarged(false)}
              style={tw`mt-3`}
            />
          }
          onClose={() => setIsEnlarged(false)}
        >
          {image}
        </BottomSheet>
      )}
    </>
  );
}
