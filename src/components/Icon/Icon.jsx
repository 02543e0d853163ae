import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet, View} from 'react-native';
import {getStyle, useColors} from '../../theme';

export function Icon({name, size = 20, color = 'secondary'}) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}

export function IconTile({icon, tone = 'info', size = 40}) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        getStyle('width', size),
        getStyle('height', size),
        getStyle('borderRadius', size * 0.3),
        getStyle('backgroundColor', colors.tints[tone]),
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
