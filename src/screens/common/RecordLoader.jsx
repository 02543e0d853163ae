import {observer} from 'mobx-react-lite';
import {useRecord} from '../../hooks/useRecord';
import {LoadingScreen} from './LoadingScreen';

/**
 * Renders `children(record)` once the record `id` is available, and a loading or
 * failed screen until then. Without an `id` it renders `children(undefined)`.
 */
export const RecordLoader = observer(({store, id, title, children}) => {
  const {record, error, retry} = useRecord(store, id);
  if (record || !id) {
    return children(record);
  }
  return <LoadingScreen title={title} error={error} onRetry={retry} />;
});
