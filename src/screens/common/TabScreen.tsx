import { MemberScreen, type MemberScreenProps } from './MemberScreen';
import { TabHeader, type TabHeaderProps } from './TabHeader';

type TabScreenProps = TabHeaderProps &
  Omit<MemberScreenProps, 'header' | 'hasTabBar'>;

export function TabScreen({
  title,
  overline,
  headerAction,
  ...screenProps
}: TabScreenProps) {
  return (
    <MemberScreen
      hasTabBar
      header={
        <TabHeader
          title={title}
          overline={overline}
          headerAction={headerAction}
        />
      }
      {...screenProps}
    />
  );
}
