import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { Avatar } from '../../../components/images/Avatar';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/text/Caption';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import type { CertificationSchema } from '../../../redux/api/generated-api';
import { countDaysBetween } from '../../../utils/dates';

const TONE_BY_STATUS = {
  valid: 'primary',
  expiring: 'warning',
  expired: 'danger',
} as const;

interface CertificationListProps {
  certifications: CertificationSchema[];
  hasOwnerNames?: boolean;
}

export function CertificationList({
  certifications,
  hasOwnerNames,
}: CertificationListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useFormats();

  function formatRemainingTime(expiresOn: string): string {
    const dayCount = countDaysBetween(today, expiresOn);
    if (dayCount < 0) {
      return t('team.certifications.expired');
    }
    return dayCount === 0
      ? t('common.today')
      : t('team.certifications.daysLeft', { count: dayCount });
  }

  function renderCertification(certification: CertificationSchema) {
    const { id, name, staffName, status, expiresOn } = certification;
    const tone = TONE_BY_STATUS[status];
    return (
      <ListRow
        key={id}
        leading={
          hasOwnerNames ? (
            <Avatar name={staffName} size={40} />
          ) : (
            <IconCircle icon={Award} tone={tone} />
          )
        }
        title={name}
        subtitle={
          <>
            {hasOwnerNames && <Caption color="text">{staffName}</Caption>}
            <Caption>
              {t(
                status === 'expired'
                  ? 'team.certifications.expiredOn'
                  : 'team.certifications.validUntil',
                { date: formatDate(expiresOn, 'withYear') },
              )}
            </Caption>
          </>
        }
        badge={
          status !== 'valid' && (
            <Badge tone={tone} label={formatRemainingTime(expiresOn)} />
          )
        }
        hasChevron={status === 'valid'}
        onPress={() =>
          navigation.navigate('CertificationForm', { certification })
        }
      />
    );
  }

  return <ListGroup>{certifications.map(renderCertification)}</ListGroup>;
}
