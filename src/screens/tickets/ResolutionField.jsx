import {TextField} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';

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
