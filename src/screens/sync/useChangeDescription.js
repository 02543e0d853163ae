import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {findRecordName} from '../audit/recordNames';

/** The tables whose records can be saved offline. */
const TABLES = {
  certificates: {
    icon: 'certificate-outline',
    formRoute: ROUTES.certificateForm,
  },
  contacts: {icon: 'account-outline', formRoute: ROUTES.contactForm},
  customers: {icon: 'account-group-outline', formRoute: ROUTES.customerForm},
  opportunities: {icon: 'bullseye-arrow', formRoute: ROUTES.opportunityForm},
  orders: {icon: 'file-document-outline', formRoute: ROUTES.orderEditor},
  partners: {icon: 'handshake-outline', formRoute: ROUTES.partnerForm},
  products: {icon: 'package-variant-closed', formRoute: ROUTES.productForm},
  service_tickets: {icon: 'wrench-outline', formRoute: ROUTES.ticketForm},
  touchpoints: {icon: 'message-text-outline', formRoute: ROUTES.touchpointForm},
};
const OTHER_TABLE = {icon: 'pencil-outline', formRoute: null};

export function getTableName(resourceName) {
  return resourceName === 'tickets' ? 'service_tickets' : resourceName;
}

/**
 * Returns `{title, kindLabel, icon, formRoute, serverRecord}` of a queued change.
 * Call it inside an `observer`.
 */
export function useChangeDescription({
  resourceName,
  recordId,
  type,
  fields,
  error,
}) {
  const {t} = useTranslation();
  const workspace = useStores();
  const tableName = getTableName(resourceName);
  const {cache} = workspace.sync.caches.getResource(resourceName);
  const serverRecord =
    cache.recordById.get(recordId) ?? error?.details?.current;
  const record = {...serverRecord, ...fields};
  const kind = t([`sync.tables.${tableName}`, 'sync.tables.other']);
  const counterpartyId = record.customerId ?? record.counterpartyId;
  const name =
    record.name ||
    record.title ||
    record.number ||
    record.orderNo ||
    findRecordName(workspace, 'counterpartyId', counterpartyId);
  const kindLabel = t(`sync.changeTypes.${type}`, {kind});
  return {
    ...(TABLES[tableName] ?? OTHER_TABLE),
    title: name || kindLabel,
    kindLabel,
    serverRecord,
  };
}
