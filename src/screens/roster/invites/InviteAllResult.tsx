import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { IllustratedHeading } from '../../../components/headers/IllustratedHeading';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { AppText } from '../../../components/text/AppText';
import { Caption } from '../../../components/text/Caption';
import { listGuardians } from '../families';
import { useStudents } from '../useStudents';
import {
  DELIVERY_OUTCOMES,
  getDeliveryOutcome,
  hasUnsentInvite,
} from './invite-state';

const ICON_BY_OUTCOME = {
  email: { icon: Mail, tone: 'primary' },
  sms: { icon: MessageSquare, tone: 'primary' },
  emailAndSms: { icon: Mail, tone: 'primary' },
  sending: { icon: Clock, tone: 'info' },
  emailFailed: { icon: CircleAlert, tone: 'danger' },
  smsFailed: { icon: CircleAlert, tone: 'danger' },
  notSent: { icon: MailX, tone: 'warning' },
  noChannel: { icon: MailX, tone: 'warning' },
} as const;

/** The counts follow the student list, so they change as the messages are sent. */
export function InviteAllResult({ guardianIds }: { guardianIds: string[] }) {
  const { t } = useTranslation();
  const invitedIds = new Set(guardianIds);
  const guardians = listGuardians(useStudents()).filter(({ id }) =>
    invitedIds.has(id),
  );
  // A guardian has no invite status until the list has been refetched.
  const outcomes = guardians.map(guardian =>
    guardian.inviteStatus ? getDeliveryOutcome(guardian) : 'sending',
  );

  return (
    <>
      <IllustratedHeading
        isCompact
        icon={Check}
        title={t('roster.inviteAll.doneTitle', { count: guardianIds.length })}
      />
      <ListGroup>
        {DELIVERY_OUTCOMES.filter(outcome => outcomes.includes(outcome)).map(
          outcome => (
            <ListRow
              key={outcome}
              leading={<IconCircle {...ICON_BY_OUTCOME[outcome]} />}
              title={t(`roster.inviteAll.outcomes.${outcome}`)}
              trailing={
                <AppText variant="heading">
                  {
                    outcomes.filter(otherOutcome => otherOutcome === outcome)
                      .length
                  }
                </AppText>
              }
            />
          ),
        )}
      </ListGroup>
      {guardians.some(hasUnsentInvite) && (
        <Caption isCentered>{t('roster.inviteAll.unsentHint')}</Caption>
      )}
    </>
  );
}
