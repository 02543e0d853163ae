import {FlatList, View} from 'react-native';
import {AppText, Row} from '../../components';
import {useRefreshControl} from '../../components/Screen/useRefreshControl';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius, spacing} from '../../theme';
import {formatShortMoney} from '../../utils/money';
import {CLOSED_COLUMN_DAYS, isOpenStage} from '../../utils/opportunities';
import {DraggableCard} from './DraggableCard';

function ColumnCards({column: {stage, opportunities}, drag}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {sync} = useStores();
  const openStageNote = t(
    opportunities.length > 0
      ? 'opportunities.dragHint'
      : 'opportunities.emptyColumn',
  );

  return (
    <FlatList
      data={opportunities}
      keyExtractor={opportunity => opportunity.id}
      renderItem={({item}) => <DraggableCard opportunity={item} drag={drag} />}
      initialNumToRender={7}
      windowSize={5}
      scrollEnabled={!drag.draggedCard}
      refreshControl={useRefreshControl(sync.syncNow)}
      contentContainerStyle={styles.cards}
      ListFooterComponent={
        <AppText
          variant="footnote"
          color="secondary"
          align="center"
          style={styles.note}>
          {isOpenStage(stage)
            ? openStageNote
            : t('opportunities.closedPeriod', {dayCount: CLOSED_COLUMN_DAYS})}
        </AppText>
      }
    />
  );
}

/** Without a `width`, the column shares the board's width with the others. */
export function BoardColumn({column, width, showsCards = true, drag}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {stage, opportunities, totalFen} = column;
  const name = t(`opportunities.stages.${stage}`);

  return (
    <View
      ref={drag.createTargetRef(stage)}
      role="group"
      aria-label={name}
      style={[
        styles.column,
        width ? {width} : styles.flexible,
        drag.hoveredStage === stage && styles.hovered,
      ]}>
      <Row wraps gap="xxs" justify="space-between" style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {t('opportunities.stageCount', {
            stage: name,
            count: opportunities.length,
          })}
        </AppText>
        <AppText
          variant="caption"
          color="secondary"
          isNumeric
          style={!width && styles.fullWidth}>
          {formatShortMoney(totalFen)}
        </AppText>
      </Row>
      {showsCards && <ColumnCards column={column} drag={drag} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  column: {
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  flexible: {flex: 1},
  hovered: {borderColor: colors.primary},
  header: {padding: spacing.md},
  fullWidth: {width: '100%'},
  cards: {gap: spacing.sm, paddingHorizontal: spacing.sm},
  note: {padding: spacing.md},
}));
