import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  Button,
  ListRow,
  PickerSheet,
  waitForSheetDismissal,
} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {getUnreturnedQty, listReturnableOrders} from '../../utils/batchTrace';
import {joinParts} from '../../utils/text';
import {MOVE_REASON_ICONS} from './moveReasonIcons';
import {Quantity} from './Quantity';

const CUSTOMER_RETURN = {
  id: 'customer_return',
  icon: MOVE_REASON_ICONS.customer_return.icon,
  searchKey: '',
};
const SUPPLIER_RETURN = {
  id: 'return_to_supplier',
  icon: MOVE_REASON_ICONS.supplier_return.icon,
  searchKey: '',
};

function ReturnOptionRow({option, onPress}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  if (!option.orderId) {
    return (
      <ListRow
        icon={option.icon}
        tone="neutral"
        title={t(`stock.actions.${option.id}.title`)}
        subtitle={t('stock.returns.withoutOrderHint')}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      {...COUNTERPARTY_ICONS[option.type]}
      title={t(`stock.returns.directions.${option.kind}`, {name: option.name})}
      subtitle={joinParts([option.orderNo, formatShortDate(option.postedOn)])}
      trailing={<Quantity qty={getUnreturnedQty(option)} />}
      onPress={onPress}
    />
  );
}

/** Asks which order a return belongs to. A return without one goes to `onAction(action)`. */
export const RecordReturnButton = observer(({batch, trace, onAction}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPermission} = useStores();
  const picker = useDisclosure();
  const options = [
    ...listReturnableOrders(batch, trace),
    hasPermission('stock.supervise') && CUSTOMER_RETURN,
    batch.allowedActions.includes('return_to_supplier') && SUPPLIER_RETURN,
  ].filter(Boolean);

  async function startReturn({id, orderId}) {
    if (orderId) {
      navigation.navigate(ROUTES.returnGoods, {id: orderId});
    } else {
      await waitForSheetDismissal();
      onAction(id);
    }
  }

  return (
    <>
      <Button
        variant={batch.holdStatus === 'recalled' ? 'primary' : 'secondary'}
        label={t('stock.returns.record')}
        onPress={picker.open}
      />
      <PickerSheet
        {...picker.sheetProps}
        title={t('stock.returns.record')}
        records={options}
        searchPlaceholder={t('stock.returns.searchPlaceholder')}
        emptyState={{
          title: t('stock.returns.emptyTitle'),
          message: t('stock.returns.emptyMessage'),
        }}
        renderRow={(option, onPress) => (
          <ReturnOptionRow option={option} onPress={onPress} />
        )}
        onSelect={startReturn}
      />
    </>
  );
});
