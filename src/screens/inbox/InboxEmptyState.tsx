import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { CHANNEL_ICONS } from '../messages/channel-icons';
import type { InboxFilter } from './inbox-filters';

const FILTER_ICONS = { all: Inbox, unread: CheckCheck, ...CHANNEL_ICONS };

export function InboxEmptyState({ filter }: { filter: InboxFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const newMessageAction = {
    label: t('messaging.newMessage.title'),
    icon: SquarePen,
    isDisabled: isReadOnly,
    onPress: () => navigation.navigate('NewMessage'),
  };
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`messaging.inbox.empty.${filter}.title`)}
      description={t(`messaging.inbox.empty.${filter}.description`)}
      action={filter === 'all' ? newMessageAction : undefined}
    />
  );
}
