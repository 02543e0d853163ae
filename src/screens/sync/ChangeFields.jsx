import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {AppText, Column} from '../../components';
import {describeError} from '../../locales/describeError';
import {
  isEmptyValue,
  useFieldDescriptions,
} from '../audit/useFieldDescriptions';
import {getTableName} from './useChangeDescription';

/** The values of a queued change, with the server's objection under each refused field. */
export const ChangeFields = observer(({change}) => {
  const {t} = useTranslation();
  const {getFieldLabel, formatFieldValue} = useFieldDescriptions();
  const {resourceName, type, fields, error} = change;
  const tableName = getTableName(resourceName);
  const codeByField = error?.details?.fields ?? {};

  function describeFieldError(code) {
    return code === error.code
      ? describeError(error)
      : t([`fieldErrors.${code}`, 'fieldErrors.invalid']);
  }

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
            {describeFieldError(codeByField[field])}
          </AppText>
        ) : null}
      </Column>
    ));
});
