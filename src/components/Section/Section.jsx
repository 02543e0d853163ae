import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../AppText/AppText';
import {TextLink} from '../Button/TextLink';
import {Column, Row} from '../Layout/Layout';

/** A heading above content, with an optional `note` or `action` (`{label, onPress}`). */
export function Section({title, note, action, children}) {
  return (
    <Column gap="sm">
      <Row style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {note ? (
          <AppText variant="caption" color="secondary">
            {note}
          </AppText>
        ) : null}
        {action && <TextLink {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: spacing.xs, zIndex: 1},
  title: {flex: 1},
});
