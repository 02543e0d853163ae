import {useNavigation} from '@react-navigation/native';
import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {RANKING_BY_NAME} from './rankings';

/** Returns a function from an item of a ranking to its row's texts and `onPress`. */
export function useDescribeItem(rankingName, period) {
  const {t, language} = useTranslation();
  const {formatDate} = useFormat();
  const navigation = useNavigation();
  const options = {t, language, formatDate, period};

  return function describeItem(item) {
    const {routeName, params, ...texts} = RANKING_BY_NAME[
      rankingName
    ].describeItem(item, options);
    return {...texts, onPress: () => navigation.push(routeName, params)};
  };
}
