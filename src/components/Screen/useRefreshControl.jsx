import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useColors} from '../../theme';

/** The `refreshControl` of a scroll view; it spins until `onRefresh()` resolves. */
export function useRefreshControl(onRefresh) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.secondary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
        onRefresh={handleRefresh}
      />
    )
  );
}
