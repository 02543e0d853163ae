import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useTranslation} from '../../hooks/useTranslation';
import {joinParts} from '../../utils/text';

/** Names the window after the focused screen's `title`, unless that is null. */
export function useWindowTitle(title) {
  const {t} = useTranslation();
  const {setWindowTitle} = useDeviceServices();
  useFocusEffect(
    useCallback(() => {
      if (title) {
        setWindowTitle?.(joinParts([title, t('common.appName')]));
      }
    }, [setWindowTitle, t, title]),
  );
}
