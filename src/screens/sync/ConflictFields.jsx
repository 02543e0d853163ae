import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {AppText, Button, Column, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {radius, spacing, useColors} from '../../theme';
import {useFieldDescriptions} from '../audit/useFieldDescriptions';
import {getTableName} from './useChangeDescription';

function FieldValue({label, tone, text}) {
  const {tints} = useColors();
  return (
    <Column
      fills
      gap="xxs"
      style={[styles.value, {backgroundColor: tints[tone]}]}>
      <AppText variant="footnote" color={tone}>
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Column>
  );
}

/** Each field of a conflicting `change`, beside its value in `serverRecord`. */
export const ConflictFields = observer(({change, serverRecord}) => {
  const {t} = useTranslation();
  const {getFieldLabel, formatFieldValue} = useFieldDescriptions();
  const tableName = getTableName(change.resourceName);
  return Object.entries(change.fields).map(([field, value]) => (
    <Column key={field} gap="xs">
      <AppText variant="label">{getFieldLabel(tableName, field)}</AppText>
      <Row align="stretch">
        <FieldValue
          label={t('sync.serverValue')}
          tone="neutral"
          text={formatFieldValue(tableName, field, serverRecord[field])}
        />
        <FieldValue
          label={t('sync.ownValue')}
          tone="info"
          text={formatFieldValue(tableName, field, value)}
        />
      </Row>
    </Column>
  ));
});

export function ConflictButtons({onKeep, onApply}) {
  const {t} = useTranslation();
  return (
    <>
      <Button label={t('sync.applyMine')} onPress={onApply} />
      <Button variant="neutral" label={t('sync.keepSaved')} onPress={onKeep} />
    </>
  );
}

const styles = StyleSheet.create({
  value: {padding: spacing.md, borderRadius: radius.control},
});
