import {observer} from 'mobx-react-lite';
import {Banner} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {isRefusal} from '../../services/api/ApiError';

/** Why the whole file was refused, or could not be sent. */
export const ImportErrorBanner = observer(({store}) => {
  const {t} = useTranslation();
  const {error, file, result} = store;
  if (!error) {
    return null;
  }

  function getContent() {
    if (error.code === 'wrong_encoding') {
      const {suggestedEncoding} = error.details;
      return {
        message:
          suggestedEncoding === 'utf-8'
            ? t('imports.notGbk')
            : describeError(error),
        action: {
          label: t(`imports.readAs.${suggestedEncoding}`),
          onPress: () => store.changeEncoding(suggestedEncoding),
        },
      };
    }
    if (error.code === 'payload_too_large') {
      return {message: t('imports.fileTooLarge')};
    }
    // With a preview on screen, the main button is the retry.
    const canRetry = !result && !isRefusal(error);
    return {
      message: describeError(error),
      action: canRetry && {
        label: t('common.retry'),
        onPress: () => store.refreshPreview(),
      },
    };
  }

  return <Banner tone="danger" title={file.name} {...getContent()} />;
});
