import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { Caption } from '../../../components/text/Caption';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import type { GuardianSchema } from '../../../redux/api/generated-api';
import { countDaysBetween } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { getDeliveryOutcome } from './invite-state';

/** Says how a pending invite went out, or that it did not. */
export function InviteDeliveryNote({ guardian }: { guardian: GuardianSchema }) {
  const { t } = useTranslation();
  const { formatDateFrom, getLocalDate } = useFormats();
  const today = useToday();

  function formatInviteDate(): string {
    const date = guardian.invitedAt ? getLocalDate(guardian.invitedAt) : today;
    const ageInDays = countDaysBetween(date, today);
    if (ageInDays > 1) {
      return t('roster.invite.onDate', {
        date: formatDateFrom(date, today, 'short'),
      });
    }
    return t(
      ageInDays === 1 ? 'roster.invite.yesterday' : 'roster.invite.today',
    );
  }

  const outcome = getDeliveryOutcome(guardian);
  const message = t(`roster.delivery.${outcome}`, {
    name: getFirstName(guardian.name),
    email: guardian.email,
    when: formatInviteDate(),
  });

  switch (outcome) {
    case 'emailFailed':
    case 'smsFailed':
      return <Banner tone="danger" icon={CircleAlert} message={message} />;
    case 'notSent':
    case 'noChannel':
      return <Banner tone="warning" icon={MailX} message={message} />;
    default:
      return <Caption>{message}</Caption>;
  }
}
