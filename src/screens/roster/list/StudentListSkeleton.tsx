import { View } from 'react-native';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../../components/feedback/Skeleton';
import { useTheme } from '../../../themes/ThemeProvider';

const ROW_COUNT = 7;

export function StudentListSkeleton() {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <SkeletonBlock classes="min-h-control rounded-field" />
      <View style={tw`flex-row gap-2`}>
        <SkeletonBlock classes="h-11 w-16" />
        <SkeletonBlock classes="h-11 w-24" />
        <SkeletonBlock classes="h-11 w-24" />
      </View>
      <View style={tw`gap-5 py-2`}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </View>
    </Skeleton>
  );
}
