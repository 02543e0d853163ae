import {AppText, Icon, ListRow} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {getBatchLabel} from '../../utils/batches';
import {formatNumber} from '../../utils/numbers';
import {getDifference} from '../../utils/stockCounts';
import {joinParts} from '../../utils/text';
import {SignedQuantity} from '../stock/SignedQuantity';

/** `line` has the fields of a recorded count's line. */
export function CountResultRow({line, children, ...rowProps}) {
  const {t} = useTranslation();
  const difference = getDifference(line);
  return (
    <ListRow
      title={line.name}
      subtitle={joinParts([getBatchLabel(line), line.spec])}
      trailing={
        difference === 0 ? (
          <Icon name="check-circle" color="success" />
        ) : (
          <SignedQuantity delta={difference} lossColor="danger" />
        )
      }
      {...rowProps}>
      <AppText variant="caption" color="secondary">
        {t('counts.result', {
          expectedQty: formatNumber(line.expectedQty),
          countedQty: formatNumber(line.countedQty),
        })}
      </AppText>
      {children}
    </ListRow>
  );
}
