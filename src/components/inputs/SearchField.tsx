import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../images/Icon';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { label, value, onChange } = props;
  return (
    <TextField
      isLabelHidden
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={tw`pl-3.5`}>
          <Icon icon={Search} size={22} color="textSecondary" />
        </View>
      }
      trailing={
        value ? (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
