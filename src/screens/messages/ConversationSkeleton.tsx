import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { useTheme } from '../../themes/ThemeProvider';

export function ConversationSkeleton() {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 justify-end pb-2`}>
      <Skeleton>
        <SkeletonBlock classes="h-16 w-3/4 rounded-card" />
        <SkeletonBlock classes="h-11 w-3/5 self-end rounded-card" />
        <SkeletonBlock classes="h-16 w-3/4 self-end rounded-card" />
        <SkeletonBlock classes="h-11 w-2/3 rounded-card" />
      </Skeleton>
    </View>
  );
}
