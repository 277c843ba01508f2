import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Icon } from '../../components/images/Icon';
import { ListGroup } from '../../components/lists/ListGroup';
import { useMembership } from '../../hooks/useMembership';
import {
  useGetAccountSettingsQuery,
  type NotificationCategory,
  type Role,
} from '../../redux/api/generated-api';
import { NotificationsOffBanner } from '../common/NotificationsOffBanner';
import { ContactEmailRow } from './ContactEmailRow';
import { NotificationCategoryRow } from './NotificationCategoryRow';
import { SmsOptInRow } from './SmsOptInRow';

const ICON_BY_CATEGORY = {
  check_in: CircleCheck,
  pickup: BellRing,
  message: MessageCircle,
  announcement: Megaphone,
  schedule: CalendarDays,
};

/** The categories that the server sends to each role. */
const CATEGORIES_BY_ROLE: Record<Role, NotificationCategory[]> = {
  guardian: ['check_in', 'pickup', 'message', 'announcement', 'schedule'],
  admin: ['message', 'schedule'],
  desk: ['message', 'schedule'],
  tutor: ['schedule'],
};

export function NotificationSettings() {
  const { t } = useTranslation();
  const { role } = useMembership();
  const { data: settings } = useGetAccountSettingsQuery();
  return (
    <>
      <SectionHeader title={t('settings.notifications.title')} />
      <NotificationsOffBanner />
      <CategorySwitches role={role} />
      {role === 'guardian' && settings && (
        <>
          <SectionHeader title={t('settings.notifications.whenClosed')} />
          <ListGroup>
            <SmsOptInRow
              leading={<Icon icon={MessageSquareText} size={22} />}
              title={t('settings.sms.title')}
              subtitle={t('settings.sms.description')}
            />
            <ContactEmailRow
              leading={<Icon icon={Mail} size={22} />}
              title={t('settings.email.title')}
              subtitle={t('settings.email.notSet')}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}

function CategorySwitches({ role }: { role: Role }) {
  const { t } = useTranslation();
  const {
    data: settings,
    error,
    isFetching,
    refetch,
  } = useGetAccountSettingsQuery();
  const categories = CATEGORIES_BY_ROLE[role];
  const staffHints: Partial<Record<NotificationCategory, string>> = {
    message: t('settings.notifications.staffHints.message'),
    schedule: t('settings.notifications.staffHints.schedule'),
  };

  if (!settings) {
    return error && !isFetching ? (
      <ErrorState isCompact error={error} onRetry={refetch} />
    ) : (
      <ListSkeleton isGrouped rowCount={categories.length} />
    );
  }
  return (
    <ListGroup>
      {categories.map(category => (
        <NotificationCategoryRow
          key={category}
          category={category}
          leading={<Icon icon={ICON_BY_CATEGORY[category]} size={22} />}
          title={t(`notifications.categories.${category}`)}
          subtitle={role === 'guardian' ? undefined : staffHints[category]}
          savedValue={!settings.disabledCategories.includes(category)}
        />
      ))}
    </ListGroup>
  );
}
