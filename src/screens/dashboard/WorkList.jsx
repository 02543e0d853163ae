import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';

import {EmptyCard, ListRow, RowGroup} from '../../components';
import {useStores} from '../../hooks/useStores';
import {formatShortMoney} from '../../utils/money';
import {getWorkItems} from './workItems';

export const WorkList = observer(({figures}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, touchpoints, tickets} = useStores();
  const items = getWorkItems(user.role, {
    ...figures,
    tickets,
    followUps: touchpoints.customersByFollowUpView,
  });

  if (items.length === 0) {
    return (
      <EmptyCard
        icon="check-all"
        tone="success"
        message={t('dashboard.noWork')}
      />
    );
  }
  return (
    <RowGroup>
      {items.map(({name, icon, tone, count, amountFen, routeName, params}) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`dashboard.work.${name}`, {count})}
          subtitle={
            amountFen > 0 &&
            t('dashboard.inTotal', {amount: formatShortMoney(amountFen)})
          }
          onPress={() => navigation.navigate(routeName, params)}
        />
      ))}
    </RowGroup>
  );
});
