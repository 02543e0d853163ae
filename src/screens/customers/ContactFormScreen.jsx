import {useForm} from 'react-hook-form';
import {Card, SwitchField, TextField} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {EMPTY_CONTACT} from '../../models/ContactStore';
import {pickFields} from '../../utils/collections';
import {RecordFormScreen} from '../common/RecordFormScreen';
import {RecordLoader} from '../common/RecordLoader';
import {CustomerField} from './CustomerField';

function ContactForm({contact, customerId}) {
  const {t} = useTranslation();
  const {contacts} = useStores();
  const form = useForm({
    defaultValues: {
      ...pickFields(contact ?? EMPTY_CONTACT, Object.keys(EMPTY_CONTACT)),
      customerId,
      isArchived: Boolean(contact?.archivedAt),
    },
  });

  function getFields({isArchived, ...fields}) {
    if (!contact) {
      return fields;
    }
    const archivedAt = contact.archivedAt ?? new Date().toISOString();
    return {...fields, archivedAt: isArchived ? archivedAt : null};
  }

  return (
    <RecordFormScreen
      form={form}
      store={contacts}
      record={contact}
      getFields={getFields}
      title={t(contact ? 'customers.contacts.edit' : 'customers.contacts.add')}
      submitLabel={t('customers.contacts.save')}>
      <Card gap="lg">
        <CustomerField isDisabled={Boolean(customerId)} />
        <TextField
          name="name"
          label={t('customers.contacts.name')}
          maxLength={100}
          autoCapitalize="words"
          isRequired
        />
        <TextField
          name="title"
          label={t('customers.contacts.jobTitle')}
          maxLength={100}
        />
        <TextField
          name="phone"
          label={t('common.counterpartyFields.phone')}
          maxLength={50}
          inputMode="tel"
        />
        <TextField
          name="note"
          label={t('customers.contacts.note')}
          maxLength={500}
          multiline
        />
        {contact && (
          <SwitchField
            name="isArchived"
            label={t('customers.contacts.archived')}
            hint={t('customers.contacts.archivedHint')}
          />
        )}
      </Card>
    </RecordFormScreen>
  );
}

export function ContactFormScreen({route}) {
  const {t} = useTranslation();
  const {contacts} = useStores();
  const {id, customerId = null} = route.params ?? {};
  return (
    <RecordLoader store={contacts} id={id} title={t('customers.contacts.edit')}>
      {contact => (
        <ContactForm
          contact={contact}
          customerId={contact?.customerId ?? customerId}
        />
      )}
    </RecordLoader>
  );
}
