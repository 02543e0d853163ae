export const team = {
  title: 'Team',
  menuLabel: 'Team and invites',
  member: 'Team member',
  name: 'Name',
  role: 'Role',
  status: 'Status',
  you: 'You',
  deactivated: 'Deactivated',
  unassigned: 'Unassigned',
  joinedOn: 'Joined {{date}}',
  chooseColleague: 'Choose a colleague',
  searchPlaceholder: 'Search by name',
  roleDescriptions: {
    manager: 'Everything, including approvals and the team',
    sales: 'Own customers, visits, opportunities and sales',
    warehouse: 'Suppliers, purchases, receiving, shipping and stock',
    finance: 'Receipts, payments and amounts owed',
    service: 'Service tickets for all customers',
  },
  changeRole: 'Change role',
  changeRoleTitle: 'Change {{name}} to {{role}}?',
  changeRoleMessage:
    'Their access changes at once. Work that the new role can’t hold appears under Unassigned.',
  deactivate: 'Deactivate',
  deactivateTitle: 'Deactivate {{name}}?',
  deactivateMessage:
    'They are signed out everywhere at once. Their customers, opportunities and tickets stay in the company, under Unassigned.',
  codesRevoked:
    'Pending invites and reset codes stop working, because a manager can see them.',
  deactivatedToast: '{{name}} is deactivated',
  reactivate: 'Reactivate',
  reactivatedToast: '{{name}} can sign in again',
  soleManager:
    'A company always keeps one manager. To change this role, make a colleague a manager first.',
  shareCode: 'Share code',
  codeCopied: 'Copied. Paste it into a message.',
  validUntil: 'Works once, until {{time}}',
  invites: {
    create: 'Invite a colleague',
    chooseRole: 'Which role will they have?',
    pending: 'Pending invites',
    title: 'Invite: {{role}}',
    instructions:
      'They open Lotwise, choose “Join your team” and enter this code.',
    message:
      'Join {{company}} on Lotwise. Choose “Join your team” and enter the code {{code}} by {{time}}. Server address: {{serverUrl}}',
    expiresOn: 'until {{date}}',
    revoke: 'Revoke',
    revokedToast: 'The invite is revoked',
  },
  resets: {
    create: 'Reset password',
    hint: 'Gives you a one-time code to pass on',
    title: 'Reset code for {{name}}',
    instructions:
      'They choose “Forgot password?” on the sign-in screen and enter this code. Any earlier code has stopped working.',
    message:
      'To reset your Lotwise password, choose “Forgot password?” and enter the code {{code}} by {{time}}.',
  },
  work: {
    customers: 'Customers',
    opportunities: 'Opportunities',
    tickets: 'Tickets',
  },
  workCounts: {
    customers_one: '{{count}} customer',
    customers_other: '{{count}} customers',
    opportunities_one: '{{count}} opportunity',
    opportunities_other: '{{count}} opportunities',
    tickets_one: '{{count}} ticket',
    tickets_other: '{{count}} tickets',
  },
  handOver: {
    prompt: 'Unassigned work needs an owner',
    open: 'Reassign',
    explanation:
      'A customer moves with its open opportunities, follow-ups and whole history.',
    selectAll: 'Select all',
    selectNone: 'Select none',
    selectedCount: '{{count}} of {{total}} selected',
    formerOwner: 'Was with {{name}}',
    reassignCount: 'Reassign {{count}}',
    newOwner: 'New owner',
    newAssignee: 'New assignee of the tickets',
    doneToast: 'Reassigned',
    emptyTitle: 'Everything has an owner',
    emptyMessage:
      'When a colleague leaves or changes role, their customers, opportunities and tickets appear here.',
  },
  profile: {
    title: 'My profile',
    editName: 'Change name',
    changePassword: 'Change password',
    changePasswordHint: 'Signs you out on your other devices',
    currentPassword: 'Current password',
    passwordChanged: 'Your password is changed',
  },
  company: {
    title: 'Company profile',
    edit: 'Edit company',
    datesSection: 'Dates and expiry',
    timeZone: 'Time zone',
    timeZoneHint: 'Decides when a day ends for expiry and due dates.',
    timeZones: {
      'Asia/Shanghai': 'Beijing (UTC+8)',
      'Asia/Urumqi': 'Ürümqi (UTC+6)',
      'Asia/Hong_Kong': 'Hong Kong (UTC+8)',
      'Asia/Singapore': 'Singapore (UTC+8)',
      'Asia/Bangkok': 'Bangkok (UTC+7)',
      'Asia/Tokyo': 'Tokyo (UTC+9)',
    },
    nearExpiryDays: 'Near-expiry warning',
    nearExpiryHint: 'Batches are flagged this many days before they expire.',
  },
  errors: {
    invite_invalid:
      'This code is wrong, used or expired. Check it, or ask your manager for a new one.',
    invite_used:
      'Someone has already joined with this invite. Deactivate them instead.',
    last_manager:
      'The company needs an active manager. Make a colleague a manager first.',
    reset_code_invalid:
      'This code doesn’t match the e-mail, or is used or expired. Check both, or ask for a new code.',
    user_deactivated: 'This colleague is deactivated. Reactivate them first.',
  },
  fieldErrors: {wrong_password: 'This isn’t your current password.'},
};
