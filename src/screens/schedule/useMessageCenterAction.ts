import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/buttons/Button';

/** Returns the button of an empty state that only the center can resolve. */
export function useMessageCenterAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    variant: 'secondary',
    label: t('schedule.family.messageCenter'),
    onPress: () =>
      navigation.navigate('ParentTabs', { screen: 'Messages' }, { pop: true }),
  };
}
