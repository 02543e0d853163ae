import {IconTile} from '../../components';

const ICON_BY_KIND = {
  order: {icon: 'clipboard-text-outline', tone: 'info'},
  opening_balance: {icon: 'history', tone: 'info'},
  return: {icon: 'keyboard-return', tone: 'accent'},
  correction: {icon: 'pencil-outline', tone: 'accent'},
  close: {icon: 'package-variant-closed-remove', tone: 'accent'},
  cancel: {icon: 'close-circle-outline', tone: 'accent'},
  payment: {icon: 'cash-check', tone: 'success'},
  refund: {icon: 'cash-refund', tone: 'warning'},
  reversal: {icon: 'undo-variant', tone: 'neutral'},
};

/** The icon of a payment or statement entry. */
export function EntryIcon({kind}) {
  return <IconTile {...ICON_BY_KIND[kind]} />;
}
