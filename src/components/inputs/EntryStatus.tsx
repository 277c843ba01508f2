import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { ErrorText } from '../text/ErrorText';

interface EntryStatusProps {
  isBusy: boolean;
  errorMessage: string | undefined;
}

/** The spinner or error under PIN and code boxes. It reserves two lines, so that no key moves. */
export function EntryStatus({ isBusy, errorMessage }: EntryStatusProps) {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  return (
    <View style={tw`min-h-14 py-2`}>
      {isBusy ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primaryText}
        />
      ) : (
        <ErrorText message={errorMessage} isCentered />
      )}
    </View>
  );
}
