import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';

export function AnnouncementSkeleton({
  cardCount = 1,
}: {
  cardCount?: number;
}) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} variant="filled">
          <SkeletonBlock classes="h-3.5 w-1/3" />
          <SkeletonBlock classes="h-4.5 w-2/3" />
          <SkeletonBlock classes="h-3.5 w-full" />
          <SkeletonBlock classes="h-3.5 w-3/5" />
        </Card>
      ))}
    </Skeleton>
  );
}
