import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Column,
  ListRow,
  QueryContent,
  RowGroup,
  Section,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useServerQuery} from '../../hooks/useServerQuery';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';

function RepRow({activity}) {
  const {t} = useTranslation();
  const {formatCompactMoney} = useFormat();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="account-tie-outline"
      title={activity.displayName}
      subtitle={joinParts([
        t('touchpoints.reps.visitCount', {count: activity.visitCount}),
        t('touchpoints.reps.pipeline', {
          amount: formatCompactMoney(activity.pipelineFen),
        }),
      ])}
      trailing={
        <Column align="flex-end">
          <AppText variant="bodyStrong" isNumeric>
            {formatCompactMoney(activity.salesFen)}
          </AppText>
          <AppText variant="footnote" color="secondary">
            {t('touchpoints.reps.sold')}
          </AppText>
        </Column>
      }
      onPress={() =>
        navigation.navigate(ROUTES.customerList, {ownerId: activity.userId})
      }
    />
  );
}

export const RepActivitySection = observer(() => {
  const {t} = useTranslation();
  const {touchpoints, hasPermission} = useStores();
  const canRead = hasPermission('repActivity.read');
  const result = useServerQuery(
    canRead ? touchpoints.getRepActivityQuery() : null,
  );
  if (!canRead || result.data?.items.length === 0) {
    return null;
  }
  return (
    <Section title={t('touchpoints.reps.title')}>
      <QueryContent result={result} skeletonRowCount={2}>
        {({items}) => (
          <RowGroup>
            {items.map(activity => (
              <RepRow key={activity.userId} activity={activity} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
});
