import { Fragment } from 'react';
import { View } from 'react-native';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { useTheme } from '../../themes/ThemeProvider';

/** The shape of one heading and ListGroup for each of rowCounts. */
export function SectionsSkeleton({ rowCounts }: { rowCounts: number[] }) {
  const { tw } = useTheme();
  return (
    <Skeleton>
      {rowCounts.map((rowCount, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <SkeletonBlock classes="mt-2 h-4.5 w-1/3" />
          <View style={tw`gap-5 rounded-card bg-surface px-4 py-3`}>
            {Array.from({ length: rowCount }, (_, rowIndex) => (
              <SkeletonRow key={rowIndex} />
            ))}
          </View>
        </Fragment>
      ))}
    </Skeleton>
  );
}
