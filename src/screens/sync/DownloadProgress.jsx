import {observer} from 'mobx-react-lite';
import {AppText, Column, ProgressBar, Row} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatNumber} from '../../utils/numbers';

export const DownloadProgress = observer(() => {
  const {t} = useTranslation();
  const {downloadedCount, loadedFraction} = useStores().sync.caches;
  return (
    <Column gap="sm">
      <Row justify="space-between" wraps>
        <AppText variant="label">{t('sync.downloading')}</AppText>
        <AppText variant="caption" color="secondary">
          {t('sync.recordCount', {
            count: downloadedCount,
            number: formatNumber(downloadedCount),
          })}
        </AppText>
      </Row>
      <ProgressBar fraction={loadedFraction} label={t('sync.downloading')} />
    </Column>
  );
});
