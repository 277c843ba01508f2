import Pin from 'lucide-react-native/icons/pin';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { InlineButton } from '../../../components/buttons/InlineButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { showToast } from '../../../components/feedback/toast';
import { PagedList } from '../../../components/lists/PagedList';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useMembership } from '../../../hooks/useMembership';
import {
  useDeleteTeamPostMutation,
  type TeamPostSchema,
} from '../../../redux/api/generated-api';
import { useListTeamPostPagesInfiniteQuery } from '../../../redux/api/team-api';
import { StackScreen } from '../../common/StackScreen';
import { ComposePostSheet } from './ComposePostSheet';
import { TeamPostCard } from './TeamPostCard';
import { TeamPostsSkeleton } from './TeamPostsSkeleton';

export function TeamBoardScreen() {
  const { t } = useTranslation();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const postsQuery = useListTeamPostPagesInfiniteQuery();
  const [deleteTeamPost] = useDeleteTeamPostMutation();
  const [isComposing, setIsComposing] = useState(false);
  const [postIdToDelete, setPostIdToDelete] = useState<string>();
  const composeAction = {
    icon: SquarePen,
    label: t('team.board.compose'),
    isDisabled: isReadOnly,
    onPress: () => setIsComposing(true),
  };

  async function deletePost(id: string) {
    await deleteTeamPost({ id }).unwrap();
    showToast(t('team.board.deleted'));
  }

  function renderPost(post: TeamPostSchema) {
    const canDelete =
      membership.role === 'admin' || post.authorId === membership.id;
    return (
      <TeamPostCard
        post={post}
        action={
          canDelete && (
            <InlineButton
              color="textSecondary"
              label={t('common.delete')}
              accessibilityLabel={t('team.board.deleteBy', {
                name: post.authorName,
              })}
              isDisabled={isReadOnly}
              onPress={() => setPostIdToDelete(post.id)}
            />
          )
        }
      />
    );
  }

  return (
    <StackScreen
      title={t('team.board.title')}
      isScrollable={false}
      headerAction={<IconButton variant="tinted" {...composeAction} />}
    >
      <QueryBoundary
        isPadded
        query={postsQuery}
        skeleton={<TeamPostsSkeleton />}
      >
        {() => (
          <PagedList
            separator="gap"
            query={postsQuery}
            keyExtractor={post => post.id}
            renderItem={({ item }) => renderPost(item)}
            ListEmptyComponent={
              <EmptyState
                icon={Pin}
                title={t('team.board.emptyTitle')}
                description={t('team.board.emptyDescription')}
                action={composeAction}
              />
            }
          />
        )}
      </QueryBoundary>
      {isComposing && (
        <ComposePostSheet onClose={() => setIsComposing(false)} />
      )}
      {postIdToDelete ? (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('team.board.deleteTitle')}
          description={t('team.board.deleteDescription')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletePost(postIdToDelete)}
          onClose={() => setPostIdToDelete(undefined)}
        />
      ) : null}
    </StackScreen>
  );
}
