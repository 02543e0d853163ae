import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {AppText, Column, ListRow} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {joinParts} from '../../utils/text';
import {AUDITED_TABLES} from './auditedTables';
import {isEmptyValue, useFieldDescriptions} from './useFieldDescriptions';

const FieldChanges = observer(({entry: {tableName, action, changes}}) => {
  const {getFieldLabel, formatFieldValue} = useFieldDescriptions();

  function isVisibleChange(field, {from, to}) {
    // Saving a draft replaces its lines, even with equal ones.
    return field === 'lines'
      ? formatFieldValue(tableName, field, from) !==
          formatFieldValue(tableName, field, to)
      : !isEmptyValue(from) || !isEmptyValue(to);
  }

  function describeChange(field, {from, to}) {
    const newText = formatFieldValue(tableName, field, to);
    return isEmptyValue(from) && action !== 'update'
      ? newText
      : `${formatFieldValue(tableName, field, from)} → ${newText}`;
  }

  return (
    <Column gap="xxs" style={styles.changes}>
      {Object.entries(changes)
        .filter(([field, change]) => isVisibleChange(field, change))
        .map(([field, change]) => (
          <AppText key={field} variant="caption">
            <AppText variant="caption" color="secondary">
              {`${getFieldLabel(tableName, field)}  `}
            </AppText>
            {describeChange(field, change)}
          </AppText>
        ))}
    </Column>
  );
});

/** In the log, a row opens its record and omits the fields of a new one. */
export const AuditEntryRow = observer(({entry, isInHistory}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const {users} = useStores();
  const {tableName, action, recordName, parentId} = entry;
  const {icon, tone, getRoute} = AUDITED_TABLES[tableName] ?? {};
  const openRecord = () => navigation.navigate(...getRoute(entry));

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={joinParts([
        t(`audit.tables.${tableName}`),
        t(`audit.actions.${action}`),
      ])}
      subtitle={(!isInHistory || parentId !== null) && recordName}
      subtitleColor="text"
      style={styles.row}
      onPress={getRoute && !isInHistory ? openRecord : undefined}>
      <AppText variant="caption" color="secondary">
        {joinParts([
          users.getDisplayName(entry.userId),
          formatDateTime(entry.createdAt),
        ])}
      </AppText>
      {(isInHistory || action !== 'create' || parentId !== null) && (
        <FieldChanges entry={entry} />
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  changes: {marginTop: spacing.xs},
});
