import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../components/feedback/toast';
import { useFormats } from './useFormats';

/** Returns a function that dials an E.164 phone, or shows it on a device that cannot call. */
export function usePhoneCall(): (phone: string) => void {
  const { t } = useTranslation();
  const { formatPhone } = useFormats();
  return phone => {
    Linking.openURL(`tel:${phone}`).catch(() =>
      showToast(t('common.cannotCall', { phone: formatPhone(phone) }), {
        isError: true,
      }),
    );
  };
}
