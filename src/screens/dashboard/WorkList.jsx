import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  EmptyCard,
  Icon,
  ListRow,
  RowContainer,
  RowGroup,
} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {sizes, spacing} from '../../theme';
import {getWorkItems} from './workItems';

function ExpandRow({isExpanded, hiddenCount, onPress}) {
  const {t} = useTranslation();
  return (
    <RowContainer
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.expandRow}>
      <AppText variant="label" color="info">
        {isExpanded
          ? t('dashboard.lessWork')
          : t('dashboard.moreWork', {count: hiddenCount})}
      </AppText>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={18}
        color="info"
      />
    </RowContainer>
  );
}

/** Starts with the `collapsedRowCount` most urgent rows, unless that would hide only one. */
export const WorkList = observer(({figures, collapsedRowCount}) => {
  const {t} = useTranslation();
  const {formatReportMoney} = useFormat();
  const navigation = useNavigation();
  const {user, customers, touchpoints, tickets} = useStores();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = getWorkItems(user.role, {
    ...figures,
    tickets,
    followUps: touchpoints.customersByFollowUpView,
  });
  const isComplete = [customers, touchpoints, tickets].every(
    store => store.isRestored,
  );

  if (items.length === 0 && isComplete) {
    return (
      <EmptyCard
        icon="check-all"
        tone="success"
        message={t('dashboard.noWork')}
      />
    );
  }

  const hiddenCount = items.length - collapsedRowCount;
  const isCollapsible = hiddenCount > 1;
  const visibleItems =
    isCollapsible && !isExpanded ? items.slice(0, collapsedRowCount) : items;
  return (
    <RowGroup>
      {visibleItems.map(
        ({name, icon, tone, count, amountFen, routeName, params}) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`dashboard.work.${name}`, {count})}
            subtitle={
              amountFen > 0 &&
              t('dashboard.inTotal', {amount: formatReportMoney(amountFen)})
            }
            onPress={() => navigation.navigate(routeName, params)}
          />
        ),
      )}
      {isCollapsible && (
        <ExpandRow
          isExpanded={isExpanded}
          hiddenCount={hiddenCount}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  expandRow: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
