import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {AppText, Badge, Icon, ListRow, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';

const DETAIL_ROUTE_BY_RECORD_TYPE = {
  product: ROUTES.productDetail,
  customer: ROUTES.customerDetail,
  partner: ROUTES.partnerDetail,
};

export const ProblemRow = observer(({store, item, tone}) => {
  const {t} = useTranslation();
  const {rowNumber, columnName, field, code, cellText, otherRowNumber} = item;
  const fieldLabel = field && store.getFieldLabel(field);
  return (
    <ListRow
      title={joinParts([
        t('imports.row', {rowNumber}),
        columnName || fieldLabel,
      ])}
      subtitle={cellText}>
      <AppText variant="caption" color={tone}>
        {t(
          [
            `imports.problems.${code}`,
            `fieldErrors.${code}`,
            'fieldErrors.invalid',
          ],
          {
            otherRowNumber,
            choices: field && store.getFieldHint(field),
          },
        )}
      </AppText>
    </ListRow>
  );
});

export const ChangeRow = observer(({store, item}) => {
  const {t} = useTranslation();
  const {rowNumber, action, name, amountFen, fields} = item;
  return (
    <ListRow
      title={name}
      subtitle={joinParts([
        t('imports.row', {rowNumber}),
        amountFen && formatMoney(amountFen),
        ...fields.map(field => store.getFieldLabel(field)),
      ])}
      trailing={
        <Badge
          tone={action === 'create' ? 'success' : 'info'}
          label={t(`imports.actions.${action}`)}
        />
      }
    />
  );
});

export const ColumnRow = observer(({store, item, onPress}) => {
  const {t} = useTranslation();
  const {columnName, field, sampleText} = item;
  const color = field ? 'info' : 'warning';
  return (
    <ListRow
      title={columnName}
      subtitle={sampleText}
      disabled={Boolean(store.upload)}
      onPress={onPress}>
      <Row gap="xs">
        <Icon
          name={field ? 'arrow-right-bottom' : 'minus-circle-outline'}
          size={16}
          color={color}
        />
        <AppText variant="label" color={color}>
          {field ? store.getFieldLabel(field) : t('imports.ignoreColumn')}
        </AppText>
      </Row>
    </ListRow>
  );
});

export function BlockedRow({item, canOpen}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {recordType, id, name, reasons} = item;
  const openRecord = () =>
    navigation.navigate(DETAIL_ROUTE_BY_RECORD_TYPE[recordType], {id});
  return (
    <ListRow
      icon="shield-alert-outline"
      tone="warning"
      title={name}
      onPress={canOpen ? openRecord : undefined}>
      {reasons.map(({requirement, status}) => (
        <AppText key={requirement} variant="caption" color="warning">
          {t(`imports.reasons.${status}`, {
            requirement: t(`imports.requirements.${requirement}`),
          })}
        </AppText>
      ))}
    </ListRow>
  );
}
