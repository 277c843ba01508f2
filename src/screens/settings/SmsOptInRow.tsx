import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/feedback/toast';
import type { ListRowProps } from '../../components/lists/ListRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useMembership } from '../../hooks/useMembership';
import { useSetSmsOptInMutation } from '../../redux/api/account-api';
import { useGetAccountSettingsQuery } from '../../redux/api/generated-api';

export function SmsOptInRow({
  subtitle,
  ...rowProps
}: Pick<ListRowProps, 'leading' | 'title' | 'subtitle'>) {
  const { t } = useTranslation();
  const { center } = useMembership();
  const { data: settings } = useGetAccountSettingsQuery();
  const [setSmsOptIn, { isLoading, originalArgs }] = useSetSmsOptInMutation();
  const pendingValue = isLoading ? originalArgs?.preferenceBody.enabled : null;
  const isOptedIn = pendingValue ?? settings?.smsOptIn ?? false;
  return (
    <SwitchRow
      {...rowProps}
      subtitle={center.smsEnabled ? subtitle : t('settings.sms.unavailable')}
      value={isOptedIn}
      // Consent can be withdrawn even while the center sends no texts.
      isDisabled={!center.smsEnabled && !isOptedIn}
      onChange={enabled =>
        setSmsOptIn({ preferenceBody: { enabled } })
          .unwrap()
          .catch(showErrorToast)
      }
    />
  );
}
