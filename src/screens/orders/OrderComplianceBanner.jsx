import {Banner} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {getNextStep} from '../../utils/orders';
import {ComplianceProblems} from '../compliance/ComplianceProblems';

/** What blocks the order's next step or, before approval, that every check passes. */
export function OrderComplianceBanner({order, checks}) {
  const {t} = useTranslation();
  if (checks.length === 0) {
    return null;
  }
  if (
    order.status === 'submitted' &&
    checks.every(check => check.status === 'valid')
  ) {
    const {size: count} = new Set(checks.map(check => check.certificateId));
    return (
      <Banner
        tone="success"
        icon="shield-check"
        title={t('orders.detail.allValid', {count})}
      />
    );
  }
  return (
    <ComplianceProblems
      checks={checks}
      title={t(`orders.blocked.${getNextStep(order)}`)}
    />
  );
}
