import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import {
  useGetUnlockMethodsQuery,
  useListDevicesQuery,
} from '../../redux/api/generated-api';
import { StackScreen } from '../common/StackScreen';
import { DeviceSection } from './DeviceSection';
import { PasskeySection } from './PasskeySection';

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export function PasskeysAndDevicesScreen() {
  const { t } = useTranslation();
  const unlockMethodsQuery = useGetUnlockMethodsQuery(undefined, QUERY_OPTIONS);
  const devicesQuery = useListDevicesQuery(undefined, QUERY_OPTIONS);
  const skeleton = <ListSkeleton isGrouped rowCount={3} />;

  return (
    <StackScreen
      title={t('settings.passkeysAndDevices')}
      hasReadOnlyNotice={false}
      onRefresh={() =>
        Promise.all([unlockMethodsQuery.refetch(), devicesQuery.refetch()])
      }
    >
      <QueryBoundary query={unlockMethodsQuery} skeleton={skeleton}>
        {({ passkeys }) => (
          <>
            <PasskeySection passkeys={passkeys} />
            <QueryBoundary query={devicesQuery} skeleton={skeleton}>
              {({ items }) => <DeviceSection devices={items} />}
            </QueryBoundary>
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
