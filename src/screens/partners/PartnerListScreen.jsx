import {observer} from 'mobx-react-lite';
import {FilterChip} from '../../components';
import {PARTNER_KINDS} from '../../constants/enums';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {matchesKind} from '../../models/PartnerStore';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {buildOptions} from '../common/buildOptions';
import {AllChip, ArchivedChip} from '../common/FilterChips';
import {ListScreen} from '../common/ListScreen';
import {filterByFields, useListFilters} from '../common/useListFilters';
import {PartnerDetailScreen} from './PartnerDetailScreen';
import {PartnerRow} from './PartnerRow';
import {PartnerStatusBadge} from './PartnerStatusBadge';

const PartnerChips = observer(({filters}) => {
  const {t} = useTranslation();
  const {partners} = useStores();
  return (
    <>
      <AllChip filters={filters} count={partners.activeRecords.length} />
      <FilterChip
        label={t('partners.kind')}
        options={buildOptions(t, 'partners.kinds', PARTNER_KINDS)}
        {...filters.getChipProps('kind')}
      />
      <FilterChip
        label={t('partners.category')}
        options={partners.categories.map(value => ({value, label: value}))}
        {...filters.getChipProps('category')}
      />
      <FilterChip
        label={t('common.counterpartyFields.region')}
        options={partners.regions.map(value => ({value, label: value}))}
        {...filters.getChipProps('region')}
      />
      <ArchivedChip filters={filters} store={partners} />
    </>
  );
});

export const PartnerListScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {partners, hasPermission} = useStores();
  const filters = useListFilters(['view', 'kind', 'category', 'region']);
  const {view, kind, ...fieldFilters} = filters.values;
  const records = filterByFields(
    view === 'archived' ? partners.archivedRecords : partners.activeRecords,
    fieldFilters,
  ).filter(partner => matchesKind(partner, kind));
  const hasDetailPane = Boolean(route.params?.selectedId);

  const columns = [
    {
      title: t('common.counterpartyFields.name'),
      flex: 2.4,
      renderCell: partner => partner.name,
    },
    !hasDetailPane && {
      title: t('partners.kind'),
      flex: 1.4,
      renderCell: partner => t(`partners.kinds.${partner.kind}`),
    },
    !hasDetailPane && {
      title: t('partners.category'),
      renderCell: partner => partner.category,
    },
    {
      title: t('common.counterpartyFields.region'),
      flex: 0.8,
      renderCell: partner => partner.region,
    },
    {
      title: t('partners.certificates'),
      flex: 1.8,
      renderCell: partner => <PartnerStatusBadge partner={partner} />,
    },
    hasPermission('payments.read') && {
      title: t('partners.payable'),
      flex: 1.2,
      isNumeric: true,
      renderCell: partner => formatMoney(partner.balanceFen ?? 0),
    },
  ].filter(Boolean);

  return (
    <ListScreen
      title={t('partners.title')}
      filters={filters}
      searchPlaceholder={t('partners.searchPlaceholder')}
      chips={!partners.isEmpty && <PartnerChips filters={filters} />}
      items={filters.searchRecords(records)}
      exportPath="/exports/partners"
      hasLoaded={partners.hasLoaded}
      renderRow={(partner, rowProps) => (
        <PartnerRow partner={partner} {...rowProps} />
      )}
      columns={columns}
      detail={{routeName: ROUTES.partnerDetail, Component: PartnerDetailScreen}}
      emptyState={{
        icon: 'handshake-outline',
        title: t('partners.emptyTitle'),
        message: t('partners.emptyMessage'),
      }}
      createAction={
        hasPermission('partners.write') && {
          label: t('partners.create'),
          onPress: () => navigation.push(ROUTES.partnerForm),
        }
      }
    />
  );
});
