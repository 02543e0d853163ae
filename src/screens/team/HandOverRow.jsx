import {observer} from 'mobx-react-lite';
import {Icon, ListRow} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {TICKET_ICONS} from '../../constants/tickets';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';

function getItemIcon({kind, record}) {
  switch (kind) {
    case 'customers':
      return COUNTERPARTY_ICONS[record.type];
    case 'tickets':
      return TICKET_ICONS[record.category];
    default:
      return {icon: 'target', tone: 'info'};
  }
}

export const HandOverRow = observer(({item, isChecked, onPress}) => {
  const {t} = useTranslation();
  const {customers, users, team} = useStores();
  const {title, formerOwnerId, record} = item;
  const opportunityCount = team.handOver.countOpenOpportunities(item.id);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      {...getItemIcon(item)}
      title={title}
      subtitle={joinParts([
        customers.getById(record.customerId)?.name,
        formerOwnerId &&
          t('team.handOver.formerOwner', {
            name: users.getDisplayName(formerOwnerId),
          }),
        opportunityCount > 0 &&
          t('team.workCounts.opportunities', {count: opportunityCount}),
      ])}
      trailing={
        <Icon
          name={
            isChecked
              ? 'checkbox-marked-circle'
              : 'checkbox-blank-circle-outline'
          }
          color={isChecked ? 'primary' : 'secondary'}
          size={24}
        />
      }
      onPress={onPress}
    />
  );
});
