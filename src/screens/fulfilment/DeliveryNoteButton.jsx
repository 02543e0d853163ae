import {Button} from '../../components';
import {useShareFile} from '../../hooks/useShareFile';
import {useTranslation} from '../../hooks/useTranslation';

export function DeliveryNoteButton({stockDocument: {id, documentNo}}) {
  const {t} = useTranslation();
  const shareFile = useShareFile();
  return (
    <Button
      icon="printer-outline"
      label={t('fulfilment.delivery.share')}
      onPress={() =>
        shareFile({
          url: `/stock-documents/${id}/delivery-note`,
          fileName: `${t('fulfilment.delivery.title')}-${documentNo}.pdf`,
        })
      }
    />
  );
}
