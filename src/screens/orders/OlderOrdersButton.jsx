import {useState} from 'react';
import {AppText, Button} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

/** Pages through the server's orders that match `query`. Remount it when `query` changes. */
export function OlderOrdersButton({query}) {
  const {t} = useTranslation();
  const {orders} = useStores();
  // undefined before the first page, and null after the last.
  const [cursor, setCursor] = useState();

  async function loadNextPage() {
    setCursor(await orders.fetchOlderOrders(query, cursor));
  }

  if (cursor === null) {
    return (
      <AppText variant="caption" color="secondary" align="center">
        {t('orders.list.noOlder')}
      </AppText>
    );
  }
  return (
    <Button
      isCompact
      variant="plain"
      icon="history"
      label={
        query.q ? t('orders.list.searchOlder') : t('orders.list.loadOlder')
      }
      onPress={loadNextPage}
    />
  );
}
