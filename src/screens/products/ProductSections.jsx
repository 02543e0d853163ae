import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  AppText,
  Badge,
  EmptyCard,
  PropertyList,
  Row,
  RowGroup,
  Section,
  SummaryCard,
} from '../../components';
import {getSpecialtyLabel} from '../../constants/specialties';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {formatNumber, formatQty} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {CertificateSummaryBadge} from '../certificates/CertificateSummaryBadge';
import {PartnerRow} from '../partners/PartnerRow';
import {getProductIcon} from './getProductIcon';
import {ProductStatusBadge} from './ProductStatusBadge';

function getStockStats({products, hasPermission}, product, t) {
  if (!hasPermission('saleableStock.read')) {
    return [];
  }
  const {qtyOnHand, claimedQty} = product;
  const saleableQty = products.getSaleableQty(product);
  return [
    hasPermission('stock.read') && {
      label: t('products.onHand'),
      value: formatNumber(qtyOnHand),
    },
    {label: t('products.saleable'), value: formatNumber(saleableQty)},
    {
      label: t('products.claimed'),
      value: formatNumber(claimedQty),
      color: claimedQty > saleableQty ? 'warning' : 'text',
    },
  ];
}

export const ProductSummary = observer(({product}) => {
  const {t} = useTranslation();
  const stores = useStores();
  const {deviceClass, unit} = product;
  return (
    <SummaryCard
      {...getProductIcon(product)}
      title={product.name}
      subtitle={joinParts([product.sku, product.spec])}
      badges={
        <>
          {deviceClass && (
            <Badge
              tone="accent"
              label={t(`common.deviceClasses.${deviceClass}`)}
            />
          )}
          <ProductStatusBadge product={product} />
          <CertificateSummaryBadge ownerType="product" owner={product} />
        </>
      }
      stats={getStockStats(stores, product, t)}>
      <Row wraps align="baseline">
        <AppText variant="figure" isNumeric>
          {formatMoney(product.priceFen)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {unit ? t('products.pricePerUnit', {unit}) : t('products.price')}
        </AppText>
      </Row>
    </SummaryCard>
  );
});

export function ProductProperties({product}) {
  const {t, language} = useTranslation();
  const formatFlag = flag => t(flag ? 'common.yes' : 'common.no');
  return (
    <Section title={t('products.detailsSection')}>
      <PropertyList
        properties={[
          {label: t('products.manufacturer'), value: product.manufacturer},
          {label: t('products.registrant'), value: product.registrant},
          {
            label: t('products.specialty'),
            value: getSpecialtyLabel(product.specialty, language),
          },
          {label: t('products.catalogCode'), value: product.catalogCode},
          {label: t('products.udiDi'), value: product.udiDi},
          {
            label: t('products.minStock'),
            value: formatQty(product.minStock, product.unit),
          },
          {
            label: t('products.storageConditions'),
            value: product.storageConditions,
          },
          {
            label: t('products.hasExpiry'),
            value: formatFlag(product.hasExpiry),
          },
          {
            label: t('products.isSerialized'),
            value: formatFlag(product.isSerialized),
          },
          {
            label: t('products.isColdChain'),
            value: formatFlag(product.isColdChain),
          },
        ]}
      />
    </Section>
  );
}

export const ProductSuppliers = observer(({product}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {partners, hasPermission} = useStores();
  if (!hasPermission('partners.read') || !partners.hasLoaded) {
    return null;
  }

  const suppliers = partners.getProductSuppliers(product.id);
  return (
    <Section title={t('products.suppliers')}>
      {suppliers.length === 0 && (
        <EmptyCard icon="factory" message={t('products.noSuppliers')} />
      )}
      <RowGroup>
        {suppliers.map(partner => (
          <PartnerRow
            key={partner.id}
            partner={partner}
            onPress={() =>
              navigation.push(ROUTES.partnerDetail, {id: partner.id})
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
});
