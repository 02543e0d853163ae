import {useForm} from 'react-hook-form';
import {FormSheet, TextField} from '../../components';
import {useRootStore} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {parseServerUrl} from '../../utils/serverUrl';

export function ServerAddressSheet({onClose}) {
  const {t} = useTranslation();
  const {settings, session} = useRootStore();
  const form = useForm({defaultValues: {address: settings.serverUrl ?? ''}});

  async function saveAddress({address}) {
    const serverUrl = parseServerUrl(address);
    await session.api.checkHealth(serverUrl);
    await settings.saveChoices({serverUrl});
  }

  return (
    <FormSheet
      form={form}
      title={t('auth.server.title')}
      submitLabel={t('auth.server.connect')}
      onSubmit={saveAddress}
      onClose={onClose}>
      <TextField
        name="address"
        label={t('common.counterpartyFields.address')}
        hint={t('auth.server.hint')}
        placeholder="lotwise.example.com"
        validate={address =>
          !parseServerUrl(address) && t('auth.server.invalid')
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        isRequired
        submitsForm
      />
    </FormSheet>
  );
}
