export const compliance = {
  deviceClass: 'Device class',
  registrations: 'Product registrations',
  validCount: '{{validCount}} of {{totalCount}} valid',
  notBlocking: 'Doesn’t block this order',
  details: 'Details',
  noScanToCompare: 'No scan is attached. Compare it with the original.',
  pack: {
    title: 'Certificate pack',
    summary: 'Licences and registrations in one PDF',
    description:
      'One PDF with the current scans of your licences and of the registrations on {{orderNo}}.',
    omitted_one:
      '{{count}} certificate has no current scan. The PDF names it on its first page.',
    omitted_other:
      '{{count}} certificates have no current scan. The PDF names them on its first page.',
    share: 'Share PDF',
    statuses: {
      included_one: '{{count}} page',
      included_other: '{{count}} pages',
      no_scan: 'No scan',
    },
  },
  goods: {
    I: 'class I devices',
    II: 'class II devices',
    III: 'class III devices',
    drug: 'drugs',
  },
  statuses: {
    valid: 'To {{date}}',
    unverified: 'Not verified',
    expired: 'Expired',
    not_yet_valid: 'Not yet valid',
    missing: 'Missing',
    class_not_covered: 'Class not covered',
    scope_not_covered: 'Out of scope',
  },
  problems: {
    expired: '{{type}} {{number}} of {{owner}} expired on {{validTo}}.',
    not_yet_valid:
      '{{type}} {{number}} of {{owner}} isn’t valid until {{validFrom}}.',
    unverified: '{{type}} {{number}} of {{owner}} hasn’t been verified.',
    missing: '{{type}} of {{owner}} is missing.',
    class_not_covered:
      '{{type}} {{number}} of {{owner}} doesn’t cover {{classes}}.',
    scope_not_covered:
      '{{type}} {{number}} of {{owner}} has a business scope that leaves out {{classes}} on this order.',
    unclassified: '{{owner}} has no device class, so permits can’t be checked.',
  },
  fixes: {
    verify: 'Review and verify',
    open: 'Open the certificate',
    classify: 'Set the device class',
    renew: {
      licence: 'Add the renewed licence',
      permit: 'Add the renewed permit',
      registration: 'Add the renewed registration',
    },
  },
  ask: {
    verify: 'Ask a manager to verify it.',
    company: 'Ask a manager to update it.',
    customer: 'Ask the customer’s sales rep or a manager to update it.',
    partner: 'Ask purchasing or a manager to update it.',
    product: 'Ask purchasing or a manager to update it.',
  },
  errors: {
    certificate_pack_too_large:
      'These certificates have {{scanCount}} scans, and a pack holds {{maxScanCount}}.',
    certificate_invalid:
      'A certificate for this order is missing or not valid.',
  },
};
