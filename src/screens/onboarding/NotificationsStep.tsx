import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/images/IconCircle';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/lists/Divider';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useMembership } from '../../hooks/useMembership';
import { usePushPermissionRequest } from '../../hooks/usePushPermissionRequest';
import { useTheme } from '../../themes/ThemeProvider';
import { StepHeading } from '../auth/StepHeading';
import { ContactEmailRow } from '../settings/ContactEmailRow';
import { SmsOptInRow } from '../settings/SmsOptInRow';
import { OnboardingScreen } from './OnboardingScreen';

const ICON_PROPS_BY_EXAMPLE = {
  checkIn: { icon: Check, tone: 'primary' },
  pickup: { icon: BellRing, tone: 'warning' },
  inbox: { icon: MessageCircle, tone: 'info' },
  shifts: { icon: CalendarDays, tone: 'accent' },
} as const;

const EXAMPLES_BY_ROLE = {
  guardian: ['checkIn', 'pickup'],
  admin: ['inbox', 'shifts'],
  desk: ['inbox', 'shifts'],
  tutor: ['shifts'],
} as const;

export function NotificationsStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { role } = useMembership();
  const requestPermission = usePushPermissionRequest();
  const audience = role === 'guardian' ? 'guardian' : 'staff';

  async function handleAccept() {
    await requestPermission();
    onDone();
  }

  return (
    <OnboardingScreen
      acceptLabel={t('settings.onboarding.enableNotifications')}
      onAccept={handleAccept}
      onSkip={onDone}
    >
      <StepHeading
        icon={BellRing}
        tone="warning"
        title={t(`settings.onboarding.${audience}.title`)}
        description={t(`settings.onboarding.${audience}.description`)}
      />
      <ListGroup>
        {EXAMPLES_BY_ROLE[role].map(example => (
          <ListRow
            key={example}
            leading={<IconCircle {...ICON_PROPS_BY_EXAMPLE[example]} />}
            title={t(`settings.onboarding.examples.${example}.title`)}
            subtitle={t(`settings.onboarding.examples.${example}.description`)}
          />
        ))}
      </ListGroup>
      {role === 'guardian' && <FallbackChannelsCard />}
    </OnboardingScreen>
  );
}

function FallbackChannelsCard() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { center } = useMembership();
  const subtitle = t('settings.notifications.whenClosed');
  return (
    <Card style={tw`gap-0 py-0`}>
      {center.smsEnabled && (
        <>
          <SmsOptInRow
            leading={<IconCircle icon={MessageSquareText} tone="info" />}
            title={t('settings.onboarding.sms')}
            subtitle={subtitle}
          />
          <Divider />
        </>
      )}
      <ContactEmailRow
        leading={<IconCircle icon={Mail} tone="accent" />}
        title={t(
          center.smsEnabled
            ? 'settings.onboarding.emailInstead'
            : 'settings.onboarding.email',
        )}
        subtitle={center.smsEnabled ? t('settings.email.notSet') : subtitle}
      />
    </Card>
  );
}
