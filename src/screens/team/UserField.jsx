import {useStores} from '../../hooks/useStores';
import {RecordField} from '../common/RecordPicker';
import {UserPicker} from './UserPicker';

/** A form field whose value is the id of an active user who has one of `roles`. */
export function UserField({roles, ...fieldProps}) {
  const {users} = useStores();
  return (
    <RecordField
      store={users}
      Picker={UserPicker}
      pickerProps={{roles, title: fieldProps.label}}
      getTitle={user => user.displayName}
      {...fieldProps}
    />
  );
}
