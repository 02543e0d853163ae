import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  EmptyCard,
  ListRow,
  Row,
  RowGroup,
  Section,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {spacing} from '../../theme';
import {formatShortMoney} from '../../utils/money';
import {sortOpportunities} from '../../utils/opportunities';
import {SyncBadge} from '../sync/SyncBadge';
import {CloseDateBadge} from './CloseDateBadge';
import {TONE_BY_STAGE} from './stageTones';

export const OpportunitySection = observer(({customer}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {opportunities} = useStores();
  const customerOpportunities = sortOpportunities(
    opportunities.getCustomerOpportunities(customer.id),
  );
  const openForm = params => navigation.push(ROUTES.opportunityForm, params);
  return (
    <Section
      title={t('opportunities.title')}
      action={
        !customer.archivedAt && {
          label: t('common.add'),
          accessibilityLabel: t('opportunities.add'),
          onPress: () => openForm({customerId: customer.id}),
        }
      }>
      {customerOpportunities.length === 0 && (
        <EmptyCard icon="target" message={t('opportunities.emptyMessage')} />
      )}
      <RowGroup>
        {customerOpportunities.map(opportunity => (
          <ListRow
            key={opportunity.id}
            title={opportunity.title}
            subtitle={opportunity.stage === 'lost' && opportunity.lostReason}
            trailing={
              <AppText variant="bodyStrong" isNumeric>
                {formatShortMoney(opportunity.amountFen)}
              </AppText>
            }
            onPress={() => openForm({id: opportunity.id})}>
            <Row wraps gap="xs" style={styles.badges}>
              <Badge
                tone={TONE_BY_STAGE[opportunity.stage]}
                label={t(`opportunities.stages.${opportunity.stage}`)}
              />
              <CloseDateBadge opportunity={opportunity} />
              <SyncBadge record={opportunity} />
            </Row>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
});

const styles = StyleSheet.create({
  badges: {marginTop: spacing.xs},
});
