import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/images/IconCircle';
import { PhoneField } from '../../components/inputs/PhoneField';
import { TextField } from '../../components/inputs/TextField';
import { TimezoneField } from '../../components/inputs/TimezoneField';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import { FormScreen } from '../common/FormScreen';
import { useCenterSettingsForm } from './useCenterSettingsForm';

export function CenterSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { center } = useMembership();
  const isReadOnly = useIsReadOnly();
  const form = useCenterSettingsForm();

  return (
    <FormScreen
      title={t('center.menu.CenterSettings')}
      form={form}
      submitLabel={t('common.save')}
      isSubmitDisabled={isReadOnly}
    >
      <TextField
        label={t('center.settings.name')}
        autoCapitalize="words"
        maxLength={100}
        enterKeyHint="done"
        isDisabled={isReadOnly}
        {...form.bindField('name')}
      />
      <PhoneField
        label={t('center.settings.phone')}
        hint={t('center.settings.phoneHint')}
        isDisabled={isReadOnly}
        {...form.bindField('phone')}
      />
      <TimezoneField
        label={t('center.settings.timezone')}
        hint={t('center.settings.timezoneHint')}
        countryCode={center.countryCode}
        isDisabled={isReadOnly}
        {...form.bindField('timezone')}
      />
      <ListGroup>
        <SwitchRow
          title={t('center.settings.sms')}
          subtitle={t('center.settings.smsHint')}
          leading={<IconCircle icon={MessageSquareText} tone="info" />}
          isDisabled={isReadOnly}
          {...form.bindField('smsEnabled')}
        />
        <ListRow
          hasChevron
          title={t('center.settings.closures')}
          subtitle={t('center.settings.closuresHint')}
          leading={<IconCircle icon={CalendarOff} tone="accent" />}
          onPress={() => navigation.navigate('Closures')}
        />
      </ListGroup>
    </FormScreen>
  );
}
