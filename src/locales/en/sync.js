export const sync = {
  offline: 'Offline.',
  dataFrom: 'Showing data from {{time}}.',
  waiting_one: '{{count}} change will sync when you reconnect.',
  waiting_other: '{{count}} changes will sync when you reconnect.',
  queued: 'Queued',
  refused: 'Not saved',
  savedOffline: 'Saved on this device. It will sync when you reconnect.',
};
