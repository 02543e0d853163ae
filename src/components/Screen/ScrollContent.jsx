import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {FieldScrollView} from '../FieldScrollView/FieldScrollView';
import {useRefreshControl} from './useRefreshControl';

/** The scrolling body of a Screen, with the standard padding and gaps. */
export function ScrollContent({onRefresh, contentStyle, ...scrollProps}) {
  return (
    <FieldScrollView
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
