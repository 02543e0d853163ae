import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {CountLoader} from './CountLoader';
import {CountInProgress} from './CountInProgress';
import {CountStart} from './CountStart';

export const StockCountScreen = observer(() => {
  const {counts} = useStores();
  return (
    <CountLoader>
      {counts.draft ? <CountInProgress draft={counts.draft} /> : <CountStart />}
    </CountLoader>
  );
});
