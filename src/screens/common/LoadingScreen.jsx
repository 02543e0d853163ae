import {
  ErrorState,
  Screen,
  ScrollContent,
  SkeletonRows,
} from '../../components';

/** A screen whose data has not arrived: loading, or failed with `error`. */
export function LoadingScreen({title, error, onRetry}) {
  return (
    <Screen title={title}>
      <ScrollContent>
        {error ? (
          <ErrorState error={error} onRetry={onRetry} />
        ) : (
          <SkeletonRows />
        )}
      </ScrollContent>
    </Screen>
  );
}
