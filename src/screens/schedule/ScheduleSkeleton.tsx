import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';

export function ScheduleSkeleton() {
  return (
    <Skeleton>
      <Card variant="filled">
        <SkeletonRow />
        <SkeletonRow />
      </Card>
      <SkeletonBlock classes="min-h-control" />
      <SkeletonBlock classes="min-h-control" />
    </Skeleton>
  );
}
