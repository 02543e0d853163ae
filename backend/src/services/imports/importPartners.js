import {partners} from '../../models/partners.js';
import {partnerRowShape} from '../../schemas/importRows.js';
import {partnerLayout} from '../../spreadsheets/layouts/counterpartyLayouts.js';
import {planCounterparties} from './planCounterparties.js';
import {runImport} from './runImport.js';

function planImport(context, rows, report) {
  return planCounterparties(context, rows, report, {
    table: partners,
    ownerType: 'partner',
  });
}

export function importPartners(context) {
  return runImport(context, {
    layout: partnerLayout,
    rowShape: partnerRowShape,
    planImport,
  });
}
