import { View } from 'react-native';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { useTheme } from '../../themes/ThemeProvider';

function SectionSkeleton({ rowCount }: { rowCount: number }) {
  const { tw } = useTheme();
  return (
    <>
      <SkeletonBlock classes="my-1.5 h-4 w-2/5" />
      <Card variant="filled" style={tw`gap-5`}>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    </>
  );
}

export function TodaySkeleton() {
  const { tw } = useTheme();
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
