import type { ReactNode } from 'react';
import { Avatar } from '../../../components/images/Avatar';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { AppText } from '../../../components/text/AppText';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import type { TeamPostSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { joinDetails } from '../../../utils/details';

interface TeamPostCardProps {
  post: TeamPostSchema;
  numberOfLines?: number;
  /** A button beside the author's name, for a card without onPress. */
  action?: ReactNode;
  onPress?: () => void;
}

export function TeamPostCard({
  post,
  numberOfLines,
  action,
  onPress,
}: TeamPostCardProps) {
  const { tw } = useTheme();
  const today = useToday();
  const { formatDateFrom, formatTime, getLocalDate } = useFormats();
  const dateText = formatDateFrom(
    getLocalDate(post.createdAt),
    today,
    'weekdayShort',
  );
  return (
    <Card onPress={onPress} style={tw`gap-0 pt-1.5`}>
      <ListRow
        leading={<Avatar name={post.authorName} size={40} />}
        title={post.authorName}
        subtitle={joinDetails(dateText, formatTime(post.createdAt))}
        action={action}
      />
      <AppText selectable={!onPress} numberOfLines={numberOfLines}>
        {post.body}
      </AppText>
    </Card>
  );
}
