import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { useGetPhotoDataUrlQuery } from '../../../redux/api/team-api';
import { PhotoPreview } from './PhotoPreview';

export function StoredPhoto({ fileUrl }: { fileUrl: string }) {
  const {
    currentData: dataUrl,
    error,
    isFetching,
    refetch,
  } = useGetPhotoDataUrlQuery(fileUrl);
  if (dataUrl) {
    return <PhotoPreview uri={dataUrl} />;
  }
  if (error && !isFetching) {
    return <ErrorState isCompact error={error} onRetry={refetch} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock classes="h-52 rounded-card" />
    </Skeleton>
  );
}
