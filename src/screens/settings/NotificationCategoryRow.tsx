import { showErrorToast } from '../../components/feedback/toast';
import type { ListRowProps } from '../../components/lists/ListRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useSetNotificationPreferenceMutation } from '../../redux/api/account-api';
import type { NotificationCategory } from '../../redux/api/generated-api';

interface NotificationCategoryRowProps extends Pick<
  ListRowProps,
  'leading' | 'title' | 'subtitle'
> {
  category: NotificationCategory;
  savedValue: boolean;
}

export function NotificationCategoryRow({
  category,
  savedValue,
  ...rowProps
}: NotificationCategoryRowProps) {
  const [setPreference, { isLoading, originalArgs }] =
    useSetNotificationPreferenceMutation();
  // Not an optimistic cache update, which the refetch after another switch would overwrite.
  const pendingValue = isLoading ? originalArgs?.preferenceBody.enabled : null;
  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? savedValue}
      onChange={enabled =>
        setPreference({ category, preferenceBody: { enabled } })
          .unwrap()
          .catch(showErrorToast)
      }
    />
  );
}
