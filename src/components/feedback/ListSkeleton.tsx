import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Skeleton, SkeletonRow } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  /** Draws the rows on a filled card, like a ListGroup. */
  isGrouped?: boolean;
}

export function ListSkeleton({ rowCount = 6, isGrouped }: ListSkeletonProps) {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <View
        style={tw.style(
          'gap-5 py-3',
          isGrouped && 'rounded-card bg-surface px-4',
        )}
      >
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </View>
    </Skeleton>
  );
}
