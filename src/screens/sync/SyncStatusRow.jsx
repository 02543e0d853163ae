import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ListRow} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {useSyncSummary} from './useSyncSummary';

export const SyncStatusRow = observer(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {icon, tone, title} = useSyncSummary();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('sync.title')}
      subtitle={title}
      subtitleColor={tone === 'danger' ? 'danger' : 'secondary'}
      onPress={() => navigation.navigate(ROUTES.syncStatus)}
    />
  );
});
