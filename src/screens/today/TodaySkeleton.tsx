import { View } from 'react-native';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';

function RowsSkeleton({ rowCount }: { rowCount: number }) {
  const { tw } = useTheme();
  return (
    <Card variant="filled" style={tw`gap-5`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </Card>
  );
}

function SectionSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <>
      <SkeletonBlock classes="my-1.5 h-4 w-2/5" />
      <RowsSkeleton rowCount={rowCount} />
    </>
  );
}

function ColumnSkeleton({ rowCount }: { rowCount: number }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 gap-3`}>
      <SkeletonBlock classes="h-19 rounded-card" />
      <RowsSkeleton rowCount={rowCount} />
    </View>
  );
}

export function TodaySkeleton() {
  const { tw } = useTheme();
  const { isTablet } = useWindowSize();
  if (isTablet) {
    return (
      <Skeleton>
        <View style={tw`flex-row gap-4`}>
          <ColumnSkeleton rowCount={4} />
          <ColumnSkeleton rowCount={2} />
          <ColumnSkeleton rowCount={3} />
        </View>
      </Skeleton>
    );
  }
  return (
    <Skeleton>
      <View style={tw`h-19 flex-row gap-2`}>
        <SkeletonBlock classes="flex-1 rounded-card" />
        <SkeletonBlock classes="flex-1 rounded-card" />
        <SkeletonBlock classes="flex-1 rounded-card" />
      </View>
      <SectionSkeleton rowCount={2} />
      <SectionSkeleton rowCount={4} />
    </Skeleton>
  );
}
