export const certificates = {
  title: 'Certificates',
  certificate: 'Certificate',
  add: 'Add certificate',
  create: 'New certificate',
  edit: 'Edit certificate',
  save: 'Save certificate',
  renew: 'Renew',
  renewTitle: 'Renew certificate',
  renewMessage:
    'Enter the new dates, and the number if it changed. {{number}} stays in the history.',
  renewed: 'Renewed',
  renewedWithDate: 'Renewed · valid to {{date}}',
  hasRenewal: 'A newer certificate renews this one.',
  openRenewal: 'Open the renewal',
  history: 'Renewal history',
  verify: 'Verify',
  verified: 'Verified',
  verifyMessage:
    'Compare these details with the original. Orders that need it can’t be approved until you verify it.',
  unverifiedMessage:
    'Orders can be submitted. A manager verifies it before approving them.',
  searchPlaceholder: 'Number, name or pinyin',
  emptyTitle: 'No certificates yet',
  emptyMessage:
    'Keep licences, permits and registrations here. Lotwise checks them on every order and warns you before they expire.',
  noRegistrationsTitle: 'No registrations on file',
  noRegistrationsMessage:
    'Save the product, then add its registration on its page.',
  neededToTrade: 'Needed to trade',
  ownerType: 'Belongs to',
  type: 'Type',
  number: 'Number',
  numberExample: 'For example {{example}}',
  numberFormatHint:
    'This doesn’t look like {{example}}. Check it, or keep it if the certificate uses an older format.',
  issuer: 'Issuer',
  validFrom: 'Valid from',
  validTo: 'Valid to',
  validToRequired: 'Choose a date, or turn on “No expiry”.',
  noExpiry: 'No expiry',
  noExpiryHint: 'Only if it says 长期 or has no end date',
  validity: 'Validity',
  specialty: 'Specialty',
  coveredClasses: 'Classes covered',
  coveredClassesHint:
    'Choose what the document states. A class III trading permit doesn’t cover class II, which needs its own filing.',
  scopeCodes: 'Scope codes',
  scopeCodesHint:
    'The codes in its business scope, such as 04, 13, 6840. Leave empty to allow all.',
  scopeCodesError: 'Use codes such as 04, 13 or 6840, separated by commas.',
  coveredProducts: 'SKUs covered',
  noExpiryProposed: 'The certificate seems to have no end date. Check that.',
  scanHint:
    'Lotwise reads the number and dates on this phone, and fills them in for you to check.',
  paste: {
    title: 'Paste its text',
    label: 'Certificate text',
    hint: 'Copy it from the electronic certificate, or from a photo in WeChat.',
    submit: 'Fill in the form',
  },
  readings: {
    proposed: {
      title: 'Read from the certificate',
      message: 'Check the highlighted fields before you save.',
    },
    unchanged: {
      title: 'Nothing new to fill in',
      message: 'What is already in the form was kept.',
    },
    unreadable: {
      title: 'No number or dates could be read',
      message: 'Try a sharper, complete copy, or type the details below.',
    },
    otherType: {
      title: 'This looks like another type: {{type}}',
      message:
        'Check that it is the right document, and check the fields before you save.',
    },
  },
  ownerTypes: {
    customer: 'Customer',
    partner: 'Partner',
    product: 'Product',
    company: 'Our company',
  },
  types: {
    business_licence: 'Business licence',
    registration: 'Registration certificate',
    institution_permit: 'Medical institution permit',
    device_trading_permit: 'Device trading permit',
    device_trading_filing: 'Class II trading filing',
    drug_trading_permit: 'Drug trading permit',
    production_permit: 'Production permit',
    permit_exemption: 'Permit exemption statement',
    gmp: 'GMP certificate',
    authorization: 'Letter of authorization',
    other: 'Other certificate',
  },
  typeHints: {
    business_licence: 'For a public hospital, its legal-person certificate',
    registration: 'Also a class I filing or a drug approval',
    institution_permit: 'Also a clinic’s filing',
    permit_exemption: 'A statement on file that no permit is required',
  },
  requirements: {
    licence: 'Licence',
    permit: 'Permit',
    registration: 'Registration',
  },
  addRequired: {
    licence: 'Add business licence',
    permit: 'Add permit',
    registration: 'Add registration',
  },
  summaries: {
    valid: '{{name}} valid to {{date}}',
    noExpiry: '{{name}} valid',
    expiring: '{{name}} expires {{date}}',
    expired: '{{name}} expired {{date}}',
    expiredShort: '{{name}} expired',
    unverified: '{{name}} not verified',
    not_yet_valid: '{{name}} not yet valid',
    missing: '{{name}} missing',
  },
  validities: {
    valid: 'Valid to {{date}}',
    expiring_zero: 'Expires today',
    expiring_one: '{{count}} day left',
    expiring_other: '{{count}} days left',
    expired: 'Expired {{date}}',
    unverified: 'Not verified',
    not_yet_valid: 'Valid from {{date}}',
  },
  validityFilters: {
    expiring: 'Expiring or expired',
    expired: 'Expired',
    unverified: 'Not verified',
    valid: 'Valid',
    history: 'Renewed or archived',
  },
  errors: {
    certificate_locked:
      'This certificate is verified. Only a manager can change it; you can add scans or renew it.',
  },
  fieldErrors: {
    in_renewal_chain: 'A certificate and its renewals have the same type.',
  },
};
