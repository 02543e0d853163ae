import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// All tabs share this IndexedDB database. Web Locks exist only in a secure context.
export const storage = Object.assign(createAsyncStorage('lotwise'), {
  requestLock: navigator.locks?.request.bind(navigator.locks),
});
