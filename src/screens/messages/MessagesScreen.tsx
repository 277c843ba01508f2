import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useMembership } from '../../hooks/useMembership';
import { TabScreen } from '../common/TabScreen';
import { Conversation } from './Conversation';
import { MessageComposer } from './MessageComposer';

export function MessagesScreen() {
  const { t } = useTranslation();
  // A thread shares its guardian's id.
  const { id: threadId, center } = useMembership();
  return (
    <TabScreen
      title={t('common.tabs.messages')}
      isScrollable={false}
      footer={
        <MessageComposer
          key={threadId}
          threadId={threadId}
          channel="app"
          label={t('messaging.parent.composerLabel')}
        />
      }
    >
      <Conversation
        threadId={threadId}
        viewerType="guardian"
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('messaging.noMessages')}
            description={t('messaging.parent.emptyDescription', {
              centerName: center.name,
            })}
          />
        }
      />
    </TabScreen>
  );
}
