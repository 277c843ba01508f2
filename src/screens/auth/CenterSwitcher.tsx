import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../components/buttons/AppPressable';
import { Icon } from '../../components/images/Icon';
import { Caption } from '../../components/text/Caption';
import { useMembership } from '../../hooks/useMembership';
import type { MembershipSummarySchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { CenterSwitcherSheet } from './CenterSwitcherSheet';

/** The center's name as a button. Its margins keep a full tap target to one caption's height. */
export function CenterSwitcher({
  memberships,
}: {
  memberships: MembershipSummarySchema[];
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { center } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AppPressable
        aria-label={t('auth.switcher.open', { centerName: center.name })}
        onPress={() => setIsSheetOpen(true)}
        style={tw`z-10 -my-3 max-w-full flex-row items-center gap-1 self-start rounded-field py-3`}
      >
        <Caption
          weight="semibold"
          color="primaryText"
          numberOfLines={1}
          style={tw`shrink`}
        >
          {center.name}
        </Caption>
        <Icon icon={ChevronsUpDown} size={16} color="primaryText" />
      </AppPressable>
      {isSheetOpen && (
        <CenterSwitcherSheet
          memberships={memberships}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
