import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useToday';
import type { CertificationSchema } from '../../../redux/api/generated-api';
import { countDaysBetween } from '../../../utils/dates';

/** A banner for each of the member's own certifications that has expired or soon will. */
export function CertificationWarnings({
  certifications,
}: {
  certifications: CertificationSchema[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const today = useToday();

  function describeExpiry(expiresOn: string): string {
    const dayCount = countDaysBetween(today, expiresOn);
    if (dayCount < 0) {
      return t('team.certifications.warning.expired');
    }
    return dayCount === 0
      ? t('team.certifications.warning.today')
      : t('team.certifications.warning.upcoming', { count: dayCount });
  }

  return certifications
    .filter(
      ({ staffId, status }) => staffId === membership.id && status !== 'valid',
    )
    .map(certification => (
      <Banner
        key={certification.id}
        tone={certification.expiresOn < today ? 'danger' : 'warning'}
        icon={TriangleAlert}
        title={t('team.certifications.warning.title', {
          name: certification.name,
        })}
        message={describeExpiry(certification.expiresOn)}
        action={{
          label: t('team.certifications.warning.update'),
          onPress: () =>
            navigation.navigate('CertificationForm', { certification }),
        }}
      />
    ));
}
