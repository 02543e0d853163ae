import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {AppText, ListRow, Row} from '../../components';
import {TICKET_ICONS} from '../../constants/tickets';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme';
import {joinParts} from '../../utils/text';
import {TicketCategoryBadge, TicketStatusBadge} from './TicketBadges';
import {useAssigneeName} from './useAssigneeName';

export const TicketRow = observer(({ticket, ...rowProps}) => {
  const {formatShortDate} = useFormat();
  const {customers, products} = useStores();
  const getAssigneeName = useAssigneeName();
  return (
    <ListRow
      {...TICKET_ICONS[ticket.category]}
      title={ticket.issue}
      subtitle={joinParts([
        customers.getById(ticket.customerId)?.name,
        products.getById(ticket.productId)?.name,
      ])}
      trailing={null}
      {...rowProps}>
      <Row wraps gap="xs" style={styles.badges}>
        <TicketStatusBadge ticket={ticket} />
        <TicketCategoryBadge ticket={ticket} />
        <AppText variant="footnote" color="secondary">
          {joinParts([
            getAssigneeName(ticket),
            formatShortDate(ticket.createdAt),
          ])}
        </AppText>
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  badges: {marginTop: spacing.xs},
});
