import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StackHeader } from '../../components/headers/StackHeader';
import { MemberScreen, type MemberScreenProps } from './MemberScreen';

export interface StackScreenProps extends Omit<
  MemberScreenProps,
  'header' | 'hasTabBar'
> {
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
}

export function StackScreen({
  title,
  subtitle,
  headerAction,
  ...screenProps
}: StackScreenProps) {
  const navigation = useNavigation();
  return (
    <MemberScreen
      header={
        <StackHeader
          title={title}
          subtitle={subtitle}
          trailing={headerAction}
          onBack={navigation.goBack}
        />
      }
      {...screenProps}
    />
  );
}
