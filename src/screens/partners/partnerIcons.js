import {COUNTERPARTY_ICONS} from '../../constants/counterpartyIcons';

/** The `icon` and `tone` of a partner's `kind`. */
export const PARTNER_ICONS = {
  supplier: COUNTERPARTY_ICONS.supplier,
  distributor: COUNTERPARTY_ICONS.distributor,
  both: {icon: 'handshake-outline', tone: 'accent'},
};
