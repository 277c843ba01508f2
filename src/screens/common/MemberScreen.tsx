import { Screen, type ScreenProps } from '../../components/layout/Screen';
import { ReadOnlyNotice } from '../subscription/ReadOnlyNotice';
import { OfflineNotice } from './OfflineNotice';

export interface MemberScreenProps extends ScreenProps {
  /** Pass false when the screen shows its own offline state. */
  hasOfflineNotice?: boolean;
  /** Pass false when the screen shows its own subscribe prompt, or works without a subscription. */
  hasReadOnlyNotice?: boolean;
}

/** A Screen of a signed-in member, with the notices that any such screen can need. */
export function MemberScreen({
  hasOfflineNotice = true,
  hasReadOnlyNotice = true,
  pinnedContent,
  ...screenProps
}: MemberScreenProps) {
  return (
    <Screen
      {...screenProps}
      pinnedContent={
        <>
          {hasOfflineNotice && <OfflineNotice />}
          {hasReadOnlyNotice && <ReadOnlyNotice />}
          {pinnedContent}
        </>
      }
    />
  );
}
