import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  ProgressBar,
  Row,
  Touchable,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {radius} from '../../theme';
import {formatNumber} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

export function OpportunitiesCard({stageTotals}) {
  const {t} = useTranslation();
  const {formatCompactMoney} = useFormat();
  const navigation = useNavigation();
  const maxCount = Math.max(1, ...stageTotals.map(total => total.count));

  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.opportunityBoard)}
      style={styles.target}>
      <Card gap="sm">
        <Row justify="space-between">
          <AppText variant="heading">
            {t('dashboard.openOpportunities')}
          </AppText>
          <Icon name="chevron-right" />
        </Row>
        {stageTotals.map(({stage, count, amountFen}) => (
          <Row key={stage}>
            <AppText variant="caption" style={styles.stage}>
              {t(`opportunities.stages.${stage}`)}
            </AppText>
            <Column fills aria-hidden>
              <ProgressBar
                label={t(`opportunities.stages.${stage}`)}
                fraction={count / maxCount}
              />
            </Column>
            <AppText
              variant="label"
              align="right"
              isNumeric
              style={styles.total}>
              {joinParts([formatNumber(count), formatCompactMoney(amountFen)])}
            </AppText>
          </Row>
        ))}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {borderRadius: radius.card},
  stage: {minWidth: 80},
  total: {minWidth: 84},
});
