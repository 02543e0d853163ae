import {Screen, ScrollContent} from '../../components';
import {useStores} from '../../hooks/useStores';
import {OfflineBanner} from '../sync/OfflineBanner';

/** A scrolling Screen with the offline banner. Pulling it syncs, and calls `onRefresh`. */
export function DetailScreen({onRefresh, children, ...screenProps}) {
  const {sync} = useStores();
  return (
    <Screen {...screenProps}>
      <ScrollContent
        onRefresh={() => Promise.all([sync.syncNow(), onRefresh?.()])}>
        <OfflineBanner />
        {children}
      </ScrollContent>
    </Screen>
  );
}
