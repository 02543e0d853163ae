import {startStores} from './startStores';

/** `app` is the result of `startStores`. Resolves after the sync that follows. */
export async function setOnline({deviceServices, workspace}, isOnline) {
  await workspace.sync.syncNow();
  deviceServices.network.setOnline(isOnline);
  await workspace.sync.syncNow();
}

/** Ends the app and starts it again with the same server and device storage. */
export function restartStores({server, deviceServices, workspace}) {
  workspace.stopSyncing();
  return startStores({server, deviceServices});
}

/** Adds a record on the server, and resolves to it once the app has pulled it. */
export async function addSyncedRecord(
  {server, workspace},
  resourceName,
  fields,
) {
  const record = server.records.insertRecord(resourceName, fields);
  await workspace.sync.syncNow();
  return record;
}

export function getChangeStatuses({workspace}) {
  return workspace.sync.queue.changes.map(change => change.status);
}
