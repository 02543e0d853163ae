import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  Button,
  MenuButton,
  PropertyList,
  Section,
  SummaryCard,
} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {useHistoryAction} from '../audit/useHistoryAction';
import {CertificateSection} from '../certificates/CertificateSection';
import {
  callPhone,
  getCounterpartyProperties,
} from '../common/counterpartyProfile';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {useArchiveAction} from '../common/useArchiveAction';
import {useMissingCertificateAction} from '../common/useMissingCertificateAction';
import {CounterpartyOrders} from '../orders/CounterpartyOrders';
import {PARTNER_ICONS} from './partnerIcons';
import {PartnerProducts} from './PartnerProducts';
import {PartnerStatusBadge} from './PartnerStatusBadge';
import {useCopyToCustomerAction} from './useCopyToCustomerAction';

function PartnerSummary({partner}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, balanceFen} = partner;
  return (
    <SummaryCard
      {...PARTNER_ICONS[partner.kind]}
      title={partner.name}
      subtitle={joinParts([
        t(`partners.kinds.${partner.kind}`),
        partner.region,
        partner.category,
      ])}
      badges={<PartnerStatusBadge partner={partner} />}
      stats={[
        balanceFen !== null && {
          label: t(balanceFen < 0 ? 'partners.refundDue' : 'partners.payable'),
          value: formatMoney(Math.abs(balanceFen)),
          onPress: () => navigation.push(ROUTES.statement, {id}),
        },
        {
          label: t('products.title'),
          value: formatNumber(partner.productIds.length),
        },
        {
          label: t('common.counterpartyFields.paymentTermDays'),
          value: t('common.dayCount', {count: partner.paymentTermDays}),
        },
      ]}
    />
  );
}

const PartnerDetail = observer(({partner}) => {
  const {t} = useTranslation();
  const historyAction = useHistoryAction(partner);
  const navigation = useNavigation();
  const {partners, hasPermission} = useStores();
  const canWrite = hasPermission('partners.write');
  const {archiveAction, conflictSheet} = useArchiveAction(partners, partner);
  const certificateAction = useMissingCertificateAction('partner', partner);
  const copyAction = useCopyToCustomerAction(partner);
  const editAction = canWrite && {
    label: t('partners.edit'),
    icon: 'pencil-outline',
    onPress: () => navigation.push(ROUTES.partnerForm, {id: partner.id}),
  };
  const orderAction = hasPermission('purchaseOrders.write') && {
    label: t('partners.createOrder'),
    icon: 'plus',
    onPress: () =>
      navigation.push(ROUTES.orderEditor, {
        kind: 'purchase',
        counterpartyId: partner.id,
      }),
  };
  const mainAction = partner.archivedAt
    ? canWrite && archiveAction
    : (certificateAction ?? orderAction);

  return (
    <DetailScreen
      title={t('partners.partner')}
      actions={
        canWrite && (
          <MenuButton
            title={partner.name}
            actions={[editAction, historyAction, archiveAction]}
          />
        )
      }
      footer={mainAction && <Button {...mainAction} />}>
      <PartnerSummary partner={partner} />
      {partner.phone !== '' && (
        <Button
          isCompact
          variant="secondary"
          icon="phone-outline"
          label={t('partners.call', {
            name: partner.contactName || partner.phone,
          })}
          onPress={() => callPhone(partner.phone)}
        />
      )}
      {copyAction && <Button isCompact variant="secondary" {...copyAction} />}
      <CertificateSection ownerType="partner" owner={partner} />
      <Section title={t('partners.profile')}>
        <PropertyList
          properties={[
            {label: t('partners.contactName'), value: partner.contactName},
            ...getCounterpartyProperties(t, partner),
          ]}
        />
      </Section>
      <PartnerProducts partner={partner} editAction={editAction} />
      <CounterpartyOrders counterpartyId={partner.id} />
      {conflictSheet}
    </DetailScreen>
  );
});

export function PartnerDetailScreen({route}) {
  const {t} = useTranslation();
  const {partners} = useStores();
  return (
    <RecordLoader
      store={partners}
      id={route.params.id}
      title={t('partners.partner')}>
      {partner => <PartnerDetail partner={partner} />}
    </RecordLoader>
  );
}
