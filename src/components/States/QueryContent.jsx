import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {EmptyCard} from './EmptyState';
import {SkeletonRows} from './Skeleton';

/** Renders `children(data)` for a result of useServerQuery, or its loading or failed state. */
export function QueryContent({result, skeletonRowCount = 3, children}) {
  const {t} = useTranslation();
  if (result.data !== undefined) {
    return children(result.data);
  }
  if (result.error) {
    return (
      <EmptyCard
        icon="cloud-alert-outline"
        message={describeError(result.error)}
        action={{label: t('common.retry'), onPress: result.refresh}}
      />
    );
  }
  return <SkeletonRows rowCount={skeletonRowCount} />;
}
