import {useForm} from 'react-hook-form';
import {Banner, Button, FormSheet, TextField} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslation} from '../../hooks/useTranslation';
import {MAX_CERTIFICATE_TEXT_LENGTH} from '../../utils/parseCertificateText';
import {ImagesField} from '../media/ImagesCard';

function PasteTextSheet({onText, onClose}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {text: ''}});
  return (
    <FormSheet
      form={form}
      title={t('certificates.paste.title')}
      submitLabel={t('certificates.paste.submit')}
      onSubmit={({text}) => onText(text)}
      onClose={onClose}>
      <TextField
        name="text"
        label={t('certificates.paste.label')}
        hint={t('certificates.paste.hint')}
        maxLength={MAX_CERTIFICATE_TEXT_LENGTH}
        rows={8}
        multiline
        autoFocus
        isRequired
      />
    </FormSheet>
  );
}

function ReadingBanner({status, otherType}) {
  const {t} = useTranslation();
  if (otherType) {
    return (
      <Banner
        tone="warning"
        title={t('certificates.readings.otherType.title', {
          type: t(`certificates.types.${otherType}`),
        })}
        message={t('certificates.readings.otherType.message')}
      />
    );
  }
  return (
    <Banner
      tone={status === 'unreadable' ? 'warning' : 'info'}
      icon="text-recognition"
      title={t(`certificates.readings.${status}.title`)}
      message={t(`certificates.readings.${status}.message`)}
    />
  );
}

/** The form's scans. `onText` receives the text of each, or text that the user pastes. */
export function ScanFields({reading, onText}) {
  const {t} = useTranslation();
  const {textRecognition} = useDeviceServices();
  const pasteSheet = useDisclosure();

  async function recognizeScan(file) {
    // A failed recognition keeps the scan and leaves manual entry.
    onText(await textRecognition.recognizeText(file).catch(() => ''));
  }

  return (
    <>
      {textRecognition ? (
        <ImagesField
          kind="scan"
          emptyNote={t('certificates.scanHint')}
          onAdd={recognizeScan}
        />
      ) : (
        <ImagesField kind="scan">
          <Button
            isCompact
            variant="secondary"
            icon="content-paste"
            label={t('certificates.paste.title')}
            onPress={pasteSheet.open}
          />
        </ImagesField>
      )}
      {reading && <ReadingBanner {...reading} />}
      {pasteSheet.isOpen && (
        <PasteTextSheet onText={onText} onClose={pasteSheet.close} />
      )}
    </>
  );
}
