import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { IconButton } from '../../components/buttons/IconButton';
import { Caption } from '../../components/text/Caption';
import type { MessageChannel } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { submitMessage } from '../../redux/thunks/message-thunks';
import { useTheme } from '../../themes/ThemeProvider';
import { DiscardGuard } from '../common/DiscardGuard';
import { MessageInput } from './MessageInput';

const MAX_MESSAGE_LENGTH = 2000;
const COUNTER_MIN_LENGTH = 1800;

interface MessageComposerProps {
  threadId: string;
  /** Null disables sending. */
  channel: MessageChannel | null;
  label: string;
}

export function MessageComposer({
  threadId,
  channel,
  label,
}: MessageComposerProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState('');
  const body = draft.trim();

  function submitDraft() {
    if (channel) {
      const clientMessageId = generateUuid();
      dispatch(submitMessage({ clientMessageId, threadId, channel, body }));
      setDraft('');
    }
  }

  return (
    <View style={tw`gap-1`}>
      {draft.length >= COUNTER_MIN_LENGTH && (
        <Caption style={tw`self-end`}>
          {t('common.characterCount', {
            length: draft.length,
            maxLength: MAX_MESSAGE_LENGTH,
          })}
        </Caption>
      )}
      <View style={tw`flex-row items-end gap-2`}>
        <MessageInput
          label={label}
          value={draft}
          maxLength={MAX_MESSAGE_LENGTH}
          // Android does not allow copying from a disabled input.
          isDisabled={!channel && draft === ''}
          onChange={setDraft}
        />
        <View style={tw`pb-0.5`}>
          <IconButton
            variant="filled"
            icon={ArrowUp}
            label={t('messaging.send')}
            isDisabled={!channel || !body}
            onPress={submitDraft}
          />
        </View>
      </View>
      <DiscardGuard hasUnsavedChanges={body !== ''} />
    </View>
  );
}
