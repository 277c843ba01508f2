import Gift from 'lucide-react-native/icons/gift';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { PhoneField } from '../../components/inputs/PhoneField';
import { SelectField } from '../../components/inputs/SelectField';
import { TextField } from '../../components/inputs/TextField';
import { TimezoneField } from '../../components/inputs/TimezoneField';
import { useCountryOptions } from '../../components/inputs/useCountryOptions';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { FormScreen } from '../common/FormScreen';
import { useCreateCenterForm } from './useCreateCenterForm';

const MAX_NAME_LENGTH = 100;

export function CreateCenterScreen() {
  const { t } = useTranslation();
  const form = useCreateCenterForm();
  const countryOptions = useCountryOptions();
  const adminNameRef = useRef<TextInput>(null);

  function changeCountry(countryCode: string) {
    form.setFieldValue('countryCode', countryCode);
    if (form.values.phone.text === '') {
      form.setFieldValue('phone', { countryCode, text: '' });
    }
  }

  return (
    <FormScreen
      title={t('auth.createCenter.title')}
      form={form}
      submitLabel={t('auth.createCenter.submit')}
      hasOfflineNotice={false}
      hasReadOnlyNotice={false}
    >
      <Banner
        tone="primary"
        icon={Gift}
        title={t('auth.createCenter.trialTitle')}
        message={t('auth.createCenter.trialMessage')}
      />
      <TextField
        label={t('auth.createCenter.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => adminNameRef.current?.focus()}
        {...form.bindField('name')}
      />
      <TextField
        ref={adminNameRef}
        label={t('auth.createCenter.adminName')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        {...form.bindField('adminName')}
      />
      <SelectField
        label={t('common.country')}
        options={countryOptions}
        value={form.values.countryCode}
        onChange={changeCountry}
      />
      <TimezoneField
        label={t('auth.createCenter.timezone')}
        countryCode={form.values.countryCode}
        {...form.bindField('timezone')}
      />
      <PhoneField
        label={t('auth.createCenter.phone')}
        hint={t('auth.createCenter.phoneHint')}
        {...form.bindField('phone')}
      />
      <ListGroup>
        <SwitchRow
          title={t('auth.createCenter.sms')}
          subtitle={t('auth.createCenter.smsHint')}
          {...form.bindField('smsEnabled')}
        />
      </ListGroup>
    </FormScreen>
  );
}
