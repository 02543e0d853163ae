export const sync = {
  offline: 'Offline.',
  dataFrom: 'Showing data from {{time}}.',
  waiting_one: '{{count}} change will sync when you reconnect.',
  waiting_other: '{{count}} changes will sync when you reconnect.',
  queued: 'Queued',
  blocked: 'On hold',
  stalled: 'Failing',
  refused: 'Not saved',
  conflict: 'Conflict',
  savedOffline: 'Saved on this device. It will sync when you reconnect.',
  discarded: 'Your change was discarded',
  review: 'Review',
  downloading: 'Downloading your data',
  recordCount_one: '{{number}} record',
  recordCount_other: '{{number}} records',

  title: 'Sync status',
  states: {
    failed_one: '{{count}} change wasn’t saved',
    failed_other: '{{count}} changes weren’t saved',
    waiting_one: '{{count}} change is waiting',
    waiting_other: '{{count}} changes are waiting',
    offline: 'No connection',
    interrupted: 'The last sync didn’t finish',
    syncing: 'Syncing…',
    synced: 'Everything is up to date',
  },
  lastSynced: 'Last sync: {{time}}',
  neverSynced: 'Not synced on this device yet',
  syncNow: 'Sync now',
  resumesOnline: 'You’re offline. Sync resumes when you reconnect.',
  retrying: 'Retrying automatically',
  failedSection: 'Needs your attention',
  waitingSection: 'Waiting to sync',
  worksOffline: 'Works offline',
  worksOfflineHint:
    'Lists and search, and saving customers, touchpoints, opportunities, drafts, tickets and certificates.',
  needsConnection: 'Needs a connection',
  needsConnectionHint:
    'Submitting, approving, receiving, shipping, stock counts and payments.',

  unsentChange: 'Unsent change',
  changeTypes: {create: 'New {{kind}}', update: 'Edited {{kind}}'},
  tables: {
    certificates: 'certificate',
    contacts: 'contact',
    customers: 'customer',
    opportunities: 'opportunity',
    orders: 'order',
    partners: 'partner',
    products: 'product',
    service_tickets: 'ticket',
    touchpoints: 'touchpoint',
    other: 'record',
  },
  enteredValues: 'What you entered',
  waitingMessage: 'This is safe on this device and will sync by itself.',
  blockedMessage:
    'This needs a record that wasn’t saved. It will sync once you’ve fixed that one.',
  refusedTitle: 'The server didn’t accept this',
  stalledTitle: 'This keeps failing, so your other changes go first',
  stillFailing: 'It failed again. It stays on this device.',
  settledTitle: 'Nothing left to send',
  settledMessage: 'This record has no unsent changes on this device.',
  discardTitle: 'Discard this change?',
  discardMessage: 'What you entered will be deleted from this device.',
  discardDependants_one:
    'It will be deleted from this device, with {{count}} other change that depends on it.',
  discardDependants_other:
    'It will be deleted from this device, with {{count}} other changes that depend on it.',

  conflictTitle: 'Someone else changed this',
  conflictMessage:
    'Their version is the saved one. Applying yours replaces only the fields below.',
  bothValues: 'Both values',
  serverValue: 'Saved version',
  ownValue: 'Yours',
  applyMine: 'Apply mine again',
  keepSaved: 'Keep the saved version',

  signOutTitle_one: '{{count}} change hasn’t synced',
  signOutTitle_other: '{{count}} changes haven’t synced',
  signOutMessage:
    'Signing out deletes unsent work from this device for good. To keep it, stay signed in until Sync status is up to date.',
  signOutCountMessage:
    'Signing out deletes your unfinished stock count from this device. To keep it, confirm the count first.',
  signOutAnyway: 'Sign out anyway',

  errors: {
    storage_failed:
      'Not saved: this device couldn’t store it. Free up some space and try again.',
    unsent_changes:
      'This has changes that weren’t saved. Resolve them in Sync status first.',
    action_already_applied:
      'Your earlier attempt did go through, so this one wasn’t sent. Check the result, and repeat this only if you need another.',
  },
};
