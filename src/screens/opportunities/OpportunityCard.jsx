import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {AppText, Card, Column, Row} from '../../components';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {formatShortMoney} from '../../utils/money';
import {SyncBadge} from '../sync/SyncBadge';
import {CloseDateBadge} from './CloseDateBadge';

export const OpportunityCard = observer(({opportunity}) => {
  const {customers, users, user} = useStores();
  const {title, customerId, ownerId, stage, lostReason, amountFen} =
    opportunity;
  return (
    <Card gap="sm" style={styles.card}>
      <Column>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <Row wraps justify="space-between" style={styles.parties}>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {customers.getById(customerId)?.name}
          </AppText>
          {ownerId !== user.id && (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {users.getDisplayName(ownerId)}
            </AppText>
          )}
        </Row>
        {stage === 'lost' && lostReason ? (
          <AppText variant="caption" color="danger" numberOfLines={2}>
            {lostReason}
          </AppText>
        ) : null}
      </Column>
      <Row wraps justify="space-between">
        <AppText variant="bodyStrong" isNumeric>
          {formatShortMoney(amountFen)}
        </AppText>
        <SyncBadge record={opportunity}>
          <CloseDateBadge opportunity={opportunity} />
        </SyncBadge>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  parties: {rowGap: 0},
  card: {padding: spacing.md},
});
