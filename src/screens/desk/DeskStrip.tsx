import CarFront from 'lucide-react-native/icons/car-front';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner, type BannerProps } from '../../components/feedback/Banner';
import { useAppSelector } from '../../redux/hooks';
import { selectQueuedEventCount } from '../../redux/slices/event-queue-slice';
import {
  countStudentsInBuilding,
  getParentSignal,
  type DeskEntry,
  type EntriesByGroup,
} from './desk-entries';
import { useSyncBanner } from './useSyncBanner';

const TEXT_HEIGHT = 40;
const VERTICAL_PADDING = 20;
const MAX_FONT_SCALE = 2;

interface DeskStripProps {
  groups: EntriesByGroup;
  /** Pass false to render nothing while there is nothing to report. */
  hasIdleState: boolean;
  onOpenEntry: (entry: DeskEntry) => void;
}

/** The sync state or the arriving parents. Its height is fixed, so the rows below never move. */
export function DeskStrip({
  groups,
  hasIdleState,
  onOpenEntry,
}: DeskStripProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const syncBanner = useSyncBanner();
  const isSyncing = useAppSelector(selectQueuedEventCount) > 0;
  const arrivals = [...groups.waiting, ...groups.here].filter(
    entry => getParentSignal(entry) === 'arrived',
  );
  const [firstArrival] = arrivals;

  const arrivalBanner: BannerProps | undefined = firstArrival && {
    tone: 'info',
    icon: CarFront,
    title: t('desk.strip.arriving', { count: arrivals.length }),
    message: arrivals.map(({ student }) => student.name).join(', '),
    action: { label: t('desk.view'), onPress: () => onOpenEntry(firstArrival) },
  };
  const idleBanner: BannerProps = {
    tone: 'primary',
    icon: isSyncing ? CloudUpload : CloudCheck,
    title: `${t('desk.inBuilding', { count: countStudentsInBuilding(groups) })}.`,
    message: t(isSyncing ? 'desk.strip.syncing' : 'desk.strip.synced'),
  };
  const banner = syncBanner ?? arrivalBanner;
  if (!banner && !hasIdleState) {
    return null;
  }

  const height =
    TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) + VERTICAL_PADDING;
  return (
    <Banner {...(banner ?? idleBanner)} numberOfLines={2} style={{ height }} />
  );
}
