import {useState} from 'react';
import {useStores} from '../../hooks/useStores';

/**
 * Sends `action` for the order as the form showed it, so that
 * goods a colleague has just recorded are not recorded twice. After a version
 * conflict, `order` is the server's.
 */
export function useFulfilmentAction(initialOrder, action) {
  const {orders} = useStores();
  const [order, setOrder] = useState(initialOrder);
  const [problems, setProblems] = useState(null);

  async function sendAction(fields) {
    setProblems(null);
    try {
      return await orders.runAction(order, action, fields);
    } catch (error) {
      if (error.code === 'version_conflict') {
        setOrder(error.details.current);
      } else if (error.code === 'certificate_invalid') {
        setProblems(error.details.problems);
      }
      throw error;
    }
  }

  return {order, setOrder, problems, sendAction};
}
