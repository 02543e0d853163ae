import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {AppText, Gradient, Icon, Row, SpringTouchable} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {radius, spacing} from '../../theme';
import {getShortcuts} from './shortcuts';

const GRADIENT_NAMES = ['green', 'blue', 'violet', 'orange'];

export const ShortcutRow = observer(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useStores();

  return (
    <Row gap="xxs" align="flex-start" style={styles.row}>
      {getShortcuts(user.role).map(({name, icon, routeName, params}, index) => (
        <SpringTouchable
          key={name}
          onPress={() => navigation.navigate(routeName, params)}
          style={styles.shortcut}>
          <Gradient
            name={GRADIENT_NAMES[index % GRADIENT_NAMES.length]}
            style={styles.tile}>
            <View>
              <Icon name={icon} size={24} color="onGradient" />
            </View>
          </Gradient>
          <AppText variant="badge" align="center">
            {t(`dashboard.shortcuts.${name}`)}
          </AppText>
        </SpringTouchable>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.xxs},
  shortcut: {flex: 1, alignItems: 'center', gap: 6, borderRadius: radius.card},
  tile: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
