import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';

const CARD_COUNT = 2;

export function RequestCardsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <SkeletonRow />
          <SkeletonBlock classes="h-15 rounded-panel" />
          <SkeletonBlock classes="h-11" />
        </Card>
      ))}
    </Skeleton>
  );
}
