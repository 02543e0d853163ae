import {ROUTES} from '../../navigation/routeNames';

/** The screen that shows a stock document with the move reason `reason`. */
export function getDocumentRouteName(reason) {
  return reason === 'adjust' ? ROUTES.stockCountDetail : ROUTES.stockDocument;
}
