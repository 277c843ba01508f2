import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { useTheme } from '../../themes/ThemeProvider';

interface AnnouncementOfferProps {
  onAccept: () => void;
  onDismiss: () => void;
}

export function AnnouncementOffer({
  onAccept,
  onDismiss,
}: AnnouncementOfferProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Card tone="primary">
      <View style={tw`gap-1`}>
        <AppText role="heading" variant="heading" color="primaryText">
          {t('schedule.closures.offerTitle')}
        </AppText>
        <AppText>{t('schedule.closures.offerDescription')}</AppText>
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('schedule.closures.offerDismiss')}
          onPress={onDismiss}
        />
        <Button
          isCompact
          label={t('schedule.closures.offerAccept')}
          onPress={onAccept}
        />
      </ButtonRow>
    </Card>
  );
}
