import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useConflictSheet} from '../sync/useConflictSheet';
import {FormScreen} from './FormScreen';
import {showSavedToast} from './showSavedToast';

/**
 * A FormScreen that creates a record in `store`, or updates `record`, through
 * the write queue. `getFields` converts the form's values to the API's fields.
 *
 * A new record opens in `detailRouteName`. With the route param `newId`, which
 * a picker passes, the record gets that id and the screen goes back instead.
 */
export function RecordFormScreen({
  store,
  record,
  detailRouteName,
  getFields = values => values,
  ...formScreenProps
}) {
  const navigation = useNavigation();
  const newId = useRoute().params?.newId;
  // A pull may replace `record`; the update refers to the version that was edited.
  const [editedRecord] = useState(record);
  const {resolveConflicts, conflictSheet} = useConflictSheet();

  function saveValues(values) {
    const fields = getFields(values);
    return editedRecord
      ? resolveConflicts(store.updateRecord(editedRecord, fields))
      : store.createRecord(fields, newId);
  }

  function handleSaved(result) {
    showSavedToast(result);
    if (editedRecord || newId || !detailRouteName) {
      navigation.goBack();
    } else {
      navigation.replace(detailRouteName, {id: result.id});
    }
  }

  return (
    <>
      <FormScreen
        onSubmit={saveValues}
        onSaved={handleSaved}
        {...formScreenProps}
      />
      {conflictSheet}
    </>
  );
}
