import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Banner} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';

/** Prompts a manager while any customer, opportunity or ticket is unassigned. */
export const HandOverBanner = observer(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {team, users, hasPermission} = useStores();
  if (!hasPermission('team.write') || !users.hasLoaded) {
    return null;
  }
  const countTexts = Object.entries(team.handOver.unassignedRecords)
    .filter(([, records]) => records.length > 0)
    .map(([kind, records]) =>
      t(`team.workCounts.${kind}`, {count: records.length}),
    );
  return (
    countTexts.length > 0 && (
      <Banner
        tone="warning"
        icon="account-alert-outline"
        title={t('team.handOver.prompt')}
        message={joinParts(countTexts)}
        action={{
          label: t('team.handOver.open'),
          onPress: () => navigation.navigate(ROUTES.handOver),
        }}
      />
    )
  );
});
