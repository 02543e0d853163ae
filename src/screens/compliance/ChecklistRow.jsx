import {StyleSheet} from 'react-native';
import {AppText, Column, Icon, RowContainer} from '../../components';
import {useIsNarrowLayout} from '../../hooks/useLayout';

const ICON_BY_TONE = {
  success: 'check-circle',
  warning: 'alert-circle',
  danger: 'close-circle',
};

/** The status is beside the title, or under it in the narrow layout. */
export function ChecklistRow({tone, title, subtitle, statusText, onPress}) {
  const isNarrow = useIsNarrowLayout();
  const status = (
    <AppText
      variant="caption"
      color={tone === 'success' ? 'secondary' : tone}
      style={!isNarrow && styles.trailingStatus}>
      {statusText}
    </AppText>
  );
  return (
    <RowContainer onPress={onPress}>
      <Icon name={ICON_BY_TONE[tone]} color={tone} size={22} />
      <Column fills>
        <AppText>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {isNarrow && status}
      </Column>
      {!isNarrow && status}
      {onPress && <Icon name="chevron-right" />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  trailingStatus: {maxWidth: '35%', textAlign: 'right'},
});
