import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {AppText, Button, RowGroup, useIsFirstRender} from '../../components';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {TIMELINE_ROW_BY_KIND} from './TimelineRows';

const PAGE_SIZE = 20;
// The rows that fit on a phone below the customer's summary.
const FIRST_ROW_COUNT = 4;

export const CustomerTimeline = observer(({customer}) => {
  const {t} = useTranslation();
  const {timeline} = useStores().customers;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const history = useServerQuery(
    timeline.getHistoryQuery(customer, visibleCount),
  );
  const entries = timeline.getEntries(customer);
  const rowCount = useIsFirstRender() ? FIRST_ROW_COUNT : visibleCount;

  return (
    <>
      <RowGroup>
        {entries.slice(0, rowCount).map(({id, kind, at, record}) => {
          const TimelineRow = TIMELINE_ROW_BY_KIND[kind];
          return <TimelineRow key={id} at={at} record={record} />;
        })}
      </RowGroup>
      {entries.length > visibleCount && (
        <Button
          isCompact
          variant="plain"
          icon="history"
          label={t('common.loadOlder')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {history.error && (
        <AppText variant="caption" color="secondary" align="center">
          {t('customers.timeline.incomplete')}
        </AppText>
      )}
    </>
  );
});
