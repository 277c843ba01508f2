import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { z } from 'zod';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { showToast } from '../../../components/feedback/toast';
import { NameField } from '../../../components/inputs/NameField';
import {
  buildPhoneValue,
  PhoneField,
} from '../../../components/inputs/PhoneField';
import { TextField } from '../../../components/inputs/TextField';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useForm } from '../../../hooks/useForm';
import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useMembership } from '../../../hooks/useMembership';
import {
  useAddPickupContactMutation,
  useUpdatePickupContactMutation,
  type PickupContactSchema,
} from '../../../redux/api/generated-api';
import { createOptionalPhoneSchema } from '../../../utils/phone-schemas';
import { createFieldErrorHandler } from '../forms/form-schemas';

const MAX_RELATION_LENGTH = 50;

interface PickupContactSheetProps {
  studentId: string;
  /** Omitted for a new contact. */
  contact?: PickupContactSchema;
  onClose: () => void;
}

function createContactSchema(t: TFunction) {
  return z.object({
    name: z.string().trim().min(1, t('roster.contact.nameRequired')),
    relation: z.string(),
    phone: createOptionalPhoneSchema(t('roster.invalidPhone')),
  });
}

export function PickupContactSheet({
  studentId,
  contact,
  onClose,
}: PickupContactSheetProps) {
  const { t } = useTranslation();
  const { center } = useMembership();
  const relationRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const idempotencyKey = useIdempotencyKey();
  const [addContact] = useAddPickupContactMutation();
  const [updateContact] = useUpdatePickupContactMutation();
  const form = useForm({
    initialValues: {
      name: contact?.name ?? '',
      relation: contact?.relation ?? '',
      phone: buildPhoneValue(contact?.phone ?? '', center.countryCode),
    },
    schema: createContactSchema(t),
    async onSubmit(pickupContactBody): Promise<void> {
      const request = contact
        ? updateContact({
            id: studentId,
            contactId: contact.id,
            pickupContactBody,
          })
        : addContact({
            id: studentId,
            addPickupContactBody: { ...pickupContactBody, idempotencyKey },
          });
      await request.unwrap().catch(createFieldErrorHandler(form.setFieldError));
      onClose();
      showToast(t('roster.saved'));
    },
  });

  return (
    <FormSheet
      title={t(contact ? 'roster.contact.editTitle' : 'roster.contact.add')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <NameField
        label={t('roster.contact.name')}
        onSubmitEditing={() => relationRef.current?.focus()}
        {...form.bindField('name')}
      />
      <TextField
        ref={relationRef}
        label={t('roster.contact.relation')}
        placeholder={t('roster.contact.relationPlaceholder')}
        maxLength={MAX_RELATION_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current?.focus()}
        {...form.bindField('relation')}
      />
      <PhoneField
        ref={phoneRef}
        label={t('roster.contact.phone')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.bindField('phone')}
      />
    </FormSheet>
  );
}
