import {useTranslation} from 'react-i18next';
import {TextField} from '../../components';

/** The outcome of a closed ticket; required for a complaint or an adverse event. */
export function ResolutionField({category}) {
  const {t} = useTranslation();
  return (
    <TextField
      name="resolution"
      label={t('tickets.resolution')}
      placeholder={t('tickets.resolutionPlaceholder')}
      maxLength={2000}
      isRequired={category !== 'general'}
      multiline
    />
  );
}
