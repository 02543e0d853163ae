import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
} from '../../components';
import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {sizes, spacing} from '../../theme';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {callPhone} from '../common/counterpartyProfile';

export const RecipientRow = observer(({recipient}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {hasPermission} = useStores();
  const {name, phone, contactName, qty, returnedQty, serialNumbers} = recipient;
  const hasQuantities = qty !== null;
  const isRecovered = hasQuantities && returnedQty === qty;
  const openCustomer = () =>
    navigation.navigate(ROUTES.customerDetail, {id: recipient.counterpartyId});

  return (
    <Row gap="xxs">
      <Column fills>
        <ListRow
          {...COUNTERPARTY_ICONS[recipient.type]}
          title={name}
          subtitle={
            hasQuantities &&
            joinParts([
              t('stock.trace.shippedQty', {qty: formatNumber(qty)}),
              t('stock.trace.returnedQty', {
                count: returnedQty,
                qty: formatNumber(returnedQty),
              }),
            ])
          }
          trailing={null}
          style={styles.row}
          onPress={hasPermission('customers.read') ? openCustomer : undefined}>
          <AppText variant="caption" color="secondary">
            {phone ? joinParts([contactName, phone]) : t('stock.trace.noPhone')}
          </AppText>
          {serialNumbers.length > 0 && (
            <AppText variant="caption">{joinParts(serialNumbers)}</AppText>
          )}
        </ListRow>
      </Column>
      <Column align="center" style={styles.action}>
        {isRecovered && <Icon name="check-circle" color="success" size={22} />}
        {!isRecovered && phone !== '' && (
          <IconButton
            icon="phone-outline"
            color="primary"
            size={22}
            label={t('partners.call', {name})}
            onPress={() => callPhone(phone)}
          />
        )}
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {paddingRight: 0},
  action: {width: sizes.touchTarget, marginRight: spacing.sm},
});
