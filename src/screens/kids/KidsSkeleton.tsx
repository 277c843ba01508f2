import { View } from 'react-native';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { useTheme } from '../../themes/ThemeProvider';

function KidCardSkeleton() {
  const { tw } = useTheme();
  return (
    <Card variant="filled">
      <SkeletonRow />
      <SkeletonBlock classes="h-18 rounded-panel" />
      <View style={tw`flex-row gap-2`}>
        <SkeletonBlock classes="h-11 flex-1" />
        <SkeletonBlock classes="h-11 flex-1" />
      </View>
    </Card>
  );
}

export function KidsSkeleton() {
  return (
    <Skeleton>
      <KidCardSkeleton />
      <KidCardSkeleton />
    </Skeleton>
  );
}

export function ChildDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonRow />
      <SkeletonBlock classes="mt-3 h-4 w-1/4" />
      <SkeletonBlock classes="h-28 rounded-panel" />
      <SkeletonBlock classes="mt-3 h-4 w-1/3" />
      <SkeletonBlock classes="h-30 rounded-card" />
    </Skeleton>
  );
}
