import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';

const CARD_COUNT = 3;

export function TeamPostsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} variant="filled">
          <SkeletonRow />
          <SkeletonBlock classes="h-3.5 w-full" />
          <SkeletonBlock classes="h-3.5 w-2/3" />
        </Card>
      ))}
    </Skeleton>
  );
}
