import type { RootScreenProps } from '../../types/navigation/root-params';
import { CodeStep } from './CodeStep';

export function SignInCodeScreen({
  navigation,
  route,
}: RootScreenProps<'SignInCode'>) {
  return (
    <CodeStep {...route.params} purpose="signIn" onBack={navigation.goBack} />
  );
}
