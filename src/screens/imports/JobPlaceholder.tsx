import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { useTheme } from '../../themes/ThemeProvider';
import { StackScreen } from '../common/StackScreen';

const SKELETON_ROW_COUNT = 5;

function JobSkeleton() {
  const { tw } = useTheme();

  return (
    <Skeleton>
      <Card variant="filled">
        <SkeletonRow />
        <SkeletonBlock classes="h-3.5 w-full" />
        <SkeletonBlock classes="h-3.5 w-2/3" />
      </Card>
      <View style={tw`flex-row gap-2`}>
        <SkeletonBlock classes="h-11 w-18" />
        <SkeletonBlock classes="h-11 w-22" />
        <SkeletonBlock classes="h-11 w-22" />
      </View>
      <Card style={tw`gap-6`}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View
            key={index}
            style={tw`flex-row flex-wrap justify-between gap-2.5`}
          >
            <SkeletonBlock classes="h-3.5 w-2/5" />
            <SkeletonBlock classes="h-3.5 w-2/5" />
            <SkeletonBlock classes="h-3.5 w-1/2" />
            <SkeletonBlock classes="h-3.5 w-2/5" />
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

/** The loading and error states of a screen whose job has not arrived. */
export function JobPlaceholder({
  query,
}: Pick<ComponentProps<typeof QueryBoundary>, 'query'>) {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('imports.title')}>
      <QueryBoundary query={query} skeleton={<JobSkeleton />}>
        {() => null}
      </QueryBoundary>
    </StackScreen>
  );
}
