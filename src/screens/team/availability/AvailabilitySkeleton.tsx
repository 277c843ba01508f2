import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { ListGroup } from '../../../components/lists/ListGroup';
import { useTheme } from '../../../themes/ThemeProvider';
import { WEEKDAYS } from '../../../utils/dates';

/** The shape of AvailabilityEditor: its description and one row for each weekday. */
export function AvailabilitySkeleton() {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <SkeletonBlock classes="mt-1 h-3.5 w-full" />
      <SkeletonBlock classes="h-3.5 w-2/3" />
      <ListGroup>
        {WEEKDAYS.map(weekday => (
          <View key={weekday} style={tw`flex-row items-center gap-4 py-2`}>
            <SkeletonBlock classes="h-3.5 w-9" />
            <SkeletonBlock classes="h-11 w-32" />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}
