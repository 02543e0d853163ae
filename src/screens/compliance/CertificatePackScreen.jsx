import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Badge,
  Banner,
  Button,
  ListRow,
  QueryContent,
  RowGroup,
} from '../../components';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useShareFile} from '../../hooks/useShareFile';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getCertificateIcon} from '../certificates/certificateIcons';
import {DetailScreen} from '../common/DetailScreen';

function PackEntryRow({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {certificateId: id, type, status} = entry;
  return (
    <ListRow
      {...getCertificateIcon({type})}
      title={
        type === 'registration'
          ? entry.ownerName
          : t(`certificates.types.${type}`)
      }
      subtitle={entry.number}
      trailing={
        <Badge
          tone={status === 'included' ? 'success' : 'warning'}
          label={t(
            [
              `compliance.pack.statuses.${status}`,
              `compliance.statuses.${status}`,
            ],
            {count: entry.imageKeys.length},
          )}
        />
      }
      onPress={
        id ? () => navigation.push(ROUTES.certificateDetail, {id}) : undefined
      }
    />
  );
}

export const CertificatePackScreen = observer(({route}) => {
  const {t} = useTranslation();
  const {certificates} = useStores();
  const shareFile = useShareFile();
  const orderId = route.params.id;
  const result = useServerQuery({
    key: `orders/${orderId}/certificate-pack`,
    fetch: () => certificates.api.getPackContents(orderId),
  });
  const {orderNo, entries = []} = result.data ?? {};
  const omittedCount = entries.filter(
    ({status}) => status !== 'included',
  ).length;

  function sharePack() {
    return shareFile({
      url: certificates.api.getPackUrl(orderId),
      fileName: `${t('compliance.pack.title')} ${orderNo}.pdf`,
    });
  }

  return (
    <DetailScreen
      title={t('compliance.pack.title')}
      onRefresh={result.refresh}
      footer={
        result.data && (
          <Button
            icon="share-variant"
            label={t('compliance.pack.share')}
            onPress={sharePack}
          />
        )
      }>
      <QueryContent result={result}>
        {() => (
          <>
            <AppText color="secondary">
              {t('compliance.pack.description', {orderNo})}
            </AppText>
            {omittedCount > 0 && (
              <Banner
                tone="warning"
                message={t('compliance.pack.omitted', {count: omittedCount})}
              />
            )}
            <RowGroup>
              {entries.map((entry, index) => (
                <PackEntryRow key={index} entry={entry} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
});
