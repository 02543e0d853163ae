import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {FilterChip} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {CERTIFICATE_TYPES, OWNER_TYPES} from '../../utils/certificates';
import {buildOptions} from '../common/buildOptions';
import {AllChip} from '../common/FilterChips';
import {ListScreen} from '../common/ListScreen';
import {useListFilters} from '../common/useListFilters';
import {getSpecialtyOptions} from '../products/getSpecialtyOptions';
import {SyncBadge} from '../sync/SyncBadge';
import {CertificateDetailScreen} from './CertificateDetailScreen';
import {CertificateRow} from './CertificateRow';
import {filterCertificates, VALIDITY_FILTERS} from './filterCertificates';
import {ValidityBadge} from './ValidityBadge';

// Computed, so that typing a search does not filter the library again.
function useFilteredCertificates({validity, ownerType, type, specialty}) {
  const {certificates} = useStores();
  return useMemo(
    () =>
      computed(() =>
        filterCertificates(certificates, {
          validity,
          ownerType,
          type,
          specialty,
        }),
      ),
    [certificates, validity, ownerType, type, specialty],
  ).get();
}

const CertificateChips = observer(({filters}) => {
  const {t, language} = useTranslation();
  const {certificates, products} = useStores();
  const totalCount = useFilteredCertificates({}).length;
  const ownerTypes = OWNER_TYPES.filter(type => certificates.canRead(type));

  return (
    <>
      <AllChip filters={filters} count={totalCount} />
      <FilterChip
        label={t('certificates.validity')}
        options={buildOptions(
          t,
          'certificates.validityFilters',
          VALIDITY_FILTERS,
        )}
        {...filters.getChipProps('validity')}
      />
      {ownerTypes.length > 1 && (
        <FilterChip
          label={t('certificates.ownerType')}
          options={buildOptions(t, 'certificates.ownerTypes', ownerTypes)}
          {...filters.getChipProps('ownerType')}
        />
      )}
      <FilterChip
        label={t('certificates.type')}
        options={buildOptions(t, 'certificates.types', CERTIFICATE_TYPES)}
        {...filters.getChipProps('type')}
      />
      {products.specialties.length > 0 && (
        <FilterChip
          label={t('certificates.specialty')}
          options={getSpecialtyOptions(products.specialties, language)}
          {...filters.getChipProps('specialty')}
        />
      )}
    </>
  );
});

export const CertificateListScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {certificates, company, hasPermission} = useStores();
  const filters = useListFilters([
    'validity',
    'ownerType',
    'type',
    'specialty',
  ]);
  const records = useFilteredCertificates(filters.values);

  function openCreateForm() {
    const {ownerType} = filters.values;
    navigation.navigate(ROUTES.certificateForm, {
      ownerType,
      ownerId: ownerType === 'company' ? company.id : undefined,
    });
  }

  const columns = [
    {
      title: t('certificates.ownerType'),
      flex: 1.2,
      renderCell: certificate => certificates.getOwner(certificate)?.name ?? '',
    },
    {
      title: t('certificates.type'),
      renderCell: certificate => t(`certificates.types.${certificate.type}`),
    },
    {
      title: t('certificates.number'),
      renderCell: certificate => certificate.number,
    },
    {
      title: t('certificates.validity'),
      renderCell: certificate => (
        <SyncBadge record={certificate}>
          <ValidityBadge certificate={certificate} />
        </SyncBadge>
      ),
    },
  ];

  return (
    <ListScreen
      title={t('certificates.title')}
      filters={filters}
      searchPlaceholder={t('certificates.searchPlaceholder')}
      chips={!certificates.isEmpty && <CertificateChips filters={filters} />}
      items={filters.searchRecords(records)}
      exportPath="/exports/certificates"
      hasLoaded={certificates.hasLoaded}
      renderRow={(certificate, rowProps) => (
        <CertificateRow showsOwner certificate={certificate} {...rowProps} />
      )}
      columns={columns}
      detail={{
        routeName: ROUTES.certificateDetail,
        Component: CertificateDetailScreen,
      }}
      emptyState={{
        icon: 'certificate-outline',
        title: t('certificates.emptyTitle'),
        message: t('certificates.emptyMessage'),
      }}
      createAction={
        hasPermission('certificates.write') && {
          label: t('certificates.create'),
          onPress: openCreateForm,
        }
      }
    />
  );
});
