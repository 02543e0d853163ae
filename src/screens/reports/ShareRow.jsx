import {StyleSheet} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {AppText, Column, Row, RowContainer} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useColors} from '../../theme';

const BAR_HEIGHT = 6;
const MIN_BAR_PERCENT = 2;

function formatShare(percent) {
  return percent > 0 && percent < 0.5 ? '<1%' : `${Math.round(percent)}%`;
}

/**
 * An amount and its share of `totalFen`, with a bar that is full at `maxFen`.
 * Credit notes can put a share outside 0 to 100%, which is then left out.
 */
export function ShareRow({
  title,
  subtitle,
  amountFen,
  totalFen,
  maxFen = totalFen,
  barColor,
  onPress,
}) {
  const {formatReportMoney} = useFormat();
  const colors = useColors();
  const hasShare = totalFen > 0 && amountFen >= 0 && amountFen <= totalFen;
  const barProps = {height: BAR_HEIGHT, rx: BAR_HEIGHT / 2};

  return (
    <RowContainer onPress={onPress}>
      <Column fills gap="xxs">
        <Row gap="md" align="flex-start">
          <Column fills>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="secondary" numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          <AppText
            variant="bodyStrong"
            color={amountFen < 0 ? 'danger' : 'text'}
            isNumeric>
            {formatReportMoney(amountFen)}
          </AppText>
        </Row>
        <Row>
          <Column fills aria-hidden>
            <Svg width="100%" height={BAR_HEIGHT}>
              <Rect {...barProps} width="100%" fill={colors.field} />
              {amountFen > 0 && (
                <Rect
                  {...barProps}
                  width={`${Math.max(MIN_BAR_PERCENT, 100 * Math.min(1, amountFen / maxFen))}%`}
                  fill={barColor ?? colors.primary}
                />
              )}
            </Svg>
          </Column>
          <AppText
            variant="footnote"
            color="secondary"
            align="right"
            isNumeric
            style={styles.share}>
            {hasShare ? formatShare((100 * amountFen) / totalFen) : '–'}
          </AppText>
        </Row>
      </Column>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  share: {minWidth: 36},
});
