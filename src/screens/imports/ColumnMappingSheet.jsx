import {observer} from 'mobx-react-lite';
import {OptionSheet} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';

export const ColumnMappingSheet = observer(({store, column, ...sheetProps}) => {
  const {t} = useTranslation();
  const {fields, columns} = store.result;
  const fieldOptions = fields.map(({field, isRequired}) => {
    const name = columns.find(mapped => mapped.field === field)?.columnName;
    return {
      value: field,
      label: store.getFieldLabel(field),
      description: joinParts([
        isRequired && t('imports.required'),
        name && t('imports.readFrom', {name}),
      ]),
    };
  });
  return (
    <OptionSheet
      {...sheetProps}
      title={t('imports.mappingTitle', {name: column?.columnName})}
      options={[
        {value: null, label: t('imports.ignoreColumn')},
        ...fieldOptions,
      ]}
      value={column?.field}
      onSelect={field => store.mapColumn(column.columnName, field)}
    />
  );
});
