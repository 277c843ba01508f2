import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
} from '../../components/feedback/Skeleton';
import { useTheme } from '../../themes/ThemeProvider';
import { TabScreen } from '../common/TabScreen';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { DeskContent } from './DeskContent';
import { useDeskData } from './useDeskData';

const SKELETON_ROW_COUNT = 6;

function DeskSkeleton() {
  const { tw } = useTheme();
  return (
    <Skeleton>
      <SkeletonBlock classes="h-15 rounded-panel" />
      <SkeletonBlock classes="h-[54px] rounded-field" />
      <View style={tw`h-11 flex-row gap-2`}>
        <SkeletonBlock classes="w-12" />
        <SkeletonBlock classes="w-20" />
        <SkeletonBlock classes="w-20" />
      </View>
      <View style={tw`gap-6 pt-2`}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </View>
    </Skeleton>
  );
}

export function DeskScreen() {
  const { t } = useTranslation();
  const deskQuery = useDeskData();
  return (
    <TabScreen
      title={t('common.tabs.desk')}
      isScrollable={false}
      hasOfflineNotice={false}
      hasReadOnlyNotice={false}
      pinnedContent={<ReadOnlyNotice isProminent />}
    >
      <QueryBoundary isPadded query={deskQuery} skeleton={<DeskSkeleton />}>
        {data => <DeskContent data={data} onRefresh={deskQuery.refetch} />}
      </QueryBoundary>
    </TabScreen>
  );
}
