import {View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius} from '../../theme';
import {RowGroup} from '../Card/Card';
import {Column} from '../Layout/Layout';
import {RowContainer} from '../ListRow/ListRow';

export function SkeletonRows({rowCount = 6}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <RowContainer key={index}>
            <View style={styles.icon} />
            <Column fills gap="sm">
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </Column>
          </RowContainer>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  icon: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  line: {borderRadius: radius.pill, backgroundColor: colors.field},
  title: {width: '64%', height: 13},
  subtitle: {width: '40%', height: 10},
}));
