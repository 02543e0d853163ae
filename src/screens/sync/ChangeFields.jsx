import {observer} from 'mobx-react-lite';
import {AppText, Column} from '../../components';
import {describeFieldError} from '../../locales/describeError';
import {
  isEmptyValue,
  useFieldDescriptions,
} from '../audit/useFieldDescriptions';
import {getTableName} from './useChangeDescription';

/** The values of a queued change, with the server's objection under each refused field. */
export const ChangeFields = observer(({change}) => {
  const {getFieldLabel, formatFieldValue} = useFieldDescriptions();
  const {resourceName, type, fields, error} = change;
  const tableName = getTableName(resourceName);
  const codeByField = error?.details?.fields ?? {};

  return Object.entries(fields)
    .filter(
      ([field, value]) =>
        type === 'update' || codeByField[field] || !isEmptyValue(value),
    )
    .map(([field, value]) => (
      <Column key={field} gap="xxs">
        <AppText variant="caption" color="secondary">
          {getFieldLabel(tableName, field)}
        </AppText>
        <AppText selectable>
          {formatFieldValue(tableName, field, value)}
        </AppText>
        {codeByField[field] ? (
          <AppText variant="caption" color="danger">
            {describeFieldError(error, codeByField[field])}
          </AppText>
        ) : null}
      </Column>
    ));
});
