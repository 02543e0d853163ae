import {observer} from 'mobx-react-lite';
import {Button, CardList, Column, QueryContent} from '../../components';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {OfflineBanner} from '../sync/OfflineBanner';

/** The body of a screen: `children`, then the items of a usePagedQuery `query`, or `empty`. */
export const PagedList = observer(
  ({query, renderRow, empty, nextPageLabel, children}) => {
    const {t} = useTranslation();
    const {sync} = useStores();
    const result = usePagedQuery(query);
    return (
      <CardList
        items={result.items}
        renderRow={renderRow}
        header={
          <>
            <OfflineBanner />
            {children}
          </>
        }
        empty={
          <Column>
            <QueryContent result={result}>{() => empty}</QueryContent>
          </Column>
        }
        footer={
          result.hasOlderItems && (
            <Button
              variant="secondary"
              label={nextPageLabel ?? t('common.loadOlder')}
              onPress={result.loadOlderItems}
            />
          )
        }
        onRefresh={() => Promise.all([sync.syncNow(), result.refresh()])}
      />
    );
  },
);
