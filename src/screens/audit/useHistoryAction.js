import {useNavigation} from '@react-navigation/native';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';

/**
 * The MenuButton action that opens the history of `record`, or false if there is
 * no record yet or the role may not read it.
 */
export function useHistoryAction(record) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPermission} = useStores();
  return (
    Boolean(record) &&
    hasPermission('audit.read') && {
      label: t('audit.history'),
      icon: 'history',
      onPress: () => navigation.push(ROUTES.auditLog, {recordId: record.id}),
    }
  );
}
