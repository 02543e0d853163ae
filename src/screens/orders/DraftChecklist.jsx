import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {Banner, Section, SkeletonRows} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ComplianceChecklist} from '../compliance/ComplianceChecklist';
import {ComplianceProblems} from '../compliance/ComplianceProblems';
import {useDraftCompliance} from '../compliance/useDraftCompliance';

const DraftChecks = observer(draft => {
  const {t} = useTranslation();
  const {sync} = useStores();
  const {data, error} = useDraftCompliance(draft);

  if (!data && (error || sync.isDisconnected)) {
    return (
      <Banner tone="neutral" message={t('orders.editor.checkedOnSubmit')} />
    );
  }
  return (
    <Section title={t('orders.certificates')}>
      <ComplianceProblems
        checks={data?.checks}
        title={t('orders.blocked.submit')}
      />
      {data ? (
        <ComplianceChecklist checks={data.checks} />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
    </Section>
  );
});

/** The certificate checks for the counterparty and lines of the enclosing form. */
export function DraftChecklist({kind}) {
  const [counterpartyId, lines] = useWatch({name: ['counterpartyId', 'lines']});
  if (!counterpartyId) {
    return null;
  }
  const productIds = lines.map(line => line.productId);
  return (
    <DraftChecks
      kind={kind}
      counterpartyId={counterpartyId}
      productIds={productIds}
    />
  );
}
