import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {DetailScreen} from '../common/DetailScreen';
import {ListPlaceholder} from '../common/ListPlaceholder';

/** Renders `children` once the saved count and the stock are available. */
export const CountLoader = observer(({children}) => {
  const {t} = useTranslation();
  const {counts, stock} = useStores();
  if (counts.isRestored && stock.hasLoaded) {
    return children;
  }
  return (
    <DetailScreen title={t('counts.title')}>
      <ListPlaceholder hasLoaded={false} />
    </DetailScreen>
  );
});
