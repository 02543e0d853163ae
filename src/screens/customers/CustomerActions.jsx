import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {Button, ListRow, Row, Sheet, SheetContent} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsNarrowLayout} from '../../hooks/useLayout';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {joinParts} from '../../utils/text';
import {callPhone} from '../common/counterpartyProfile';

export const CustomerActions = observer(({customer}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {contacts, hasPermission} = useStores();
  const isNarrow = useIsNarrowLayout();
  const phoneSheet = useDisclosure();
  const callees = [
    ...contacts
      .getCustomerContacts(customer.id)
      .filter(contact => !contact.archivedAt),
    customer,
  ].filter(({phone}) => phone);
  const canAdd = permission =>
    !customer.archivedAt && hasPermission(permission);

  function startCall({phone}) {
    phoneSheet.close();
    callPhone(phone);
  }

  const actions = [
    callees.length > 0 && {
      label: t('customers.actions.call'),
      icon: 'phone-outline',
      onPress:
        callees.length === 1 ? () => startCall(callees[0]) : phoneSheet.open,
    },
    canAdd('pipeline.write') && {
      label: t('opportunities.opportunity'),
      accessibilityLabel: t('opportunities.create'),
      icon: 'target',
      onPress: () =>
        navigation.push(ROUTES.opportunityForm, {customerId: customer.id}),
    },
    canAdd('salesOrders.write') && {
      label: t('customers.actions.order'),
      accessibilityLabel: t('customers.actions.newOrder'),
      icon: 'file-document-plus-outline',
      onPress: () =>
        navigation.push(ROUTES.orderEditor, {
          kind: 'sales',
          counterpartyId: customer.id,
        }),
    },
  ].filter(Boolean);

  if (actions.length === 0) {
    return null;
  }
  return (
    <Row wraps>
      {actions.map(action => (
        <View key={action.icon} style={styles.action}>
          <Button
            isCompact
            variant="secondary"
            {...action}
            icon={isNarrow ? undefined : action.icon}
          />
        </View>
      ))}
      <Sheet {...phoneSheet.sheetProps} title={t('customers.actions.call')}>
        <SheetContent hasRows>
          {callees.map(callee => (
            <ListRow
              key={callee.id}
              icon="phone-outline"
              tone="success"
              title={callee.name}
              subtitle={joinParts([callee.title, callee.phone])}
              trailing={null}
              onPress={() => startCall(callee)}
            />
          ))}
        </SheetContent>
      </Sheet>
    </Row>
  );
});

const styles = StyleSheet.create({
  action: {flexGrow: 1},
});
