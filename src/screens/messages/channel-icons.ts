import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { MessageChannel } from '../../redux/api/generated-api';

export const CHANNEL_ICONS: Record<MessageChannel, LucideIcon> = {
  app: Smartphone,
  email: Mail,
  sms: MessageSquareText,
};
