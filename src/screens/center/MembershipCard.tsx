import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { PersonHeader } from '../../components/headers/PersonHeader';
import { Card } from '../../components/layout/Card';
import { useMembership } from '../../hooks/useMembership';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { joinDetails } from '../../utils/details';

export function MembershipCard() {
  const { t } = useTranslation();
  const { name, role, center } = useMembership();
  const callPhone = usePhoneCall();
  const { phone } = center;
  return (
    <Card>
      <PersonHeader
        name={name}
        subtitle={joinDetails(t(`common.roles.${role}`), center.name)}
      />
      {phone && role === 'tutor' ? (
        <Button
          isCompact
          variant="secondary"
          icon={Phone}
          label={t('center.callCenter')}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </Card>
  );
}
