import {observer} from 'mobx-react-lite';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Column,
  IconButton,
  Row,
  Screen,
  ScrollContent,
  showErrorToast,
} from '../../components';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {spacing} from '../../theme';
import {ListPlaceholder} from '../common/ListPlaceholder';
import {ExportButton} from '../exporting/ExportButton';
import {OfflineBanner} from '../sync/OfflineBanner';
import {BoardColumn} from './BoardColumn';
import {DragPreview} from './DraggableCard';
import {DropBar} from './DropBar';
import {LostReasonSheet} from './LostReasonSheet';
import {PagedColumns} from './PagedColumns';
import {useCardDrag} from './useCardDrag';
import {getOrderParams, useOrderOffer} from './useOrderOffer';
import {useStageChange} from './useStageChange';

export const OpportunityBoardScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {opportunities} = useStores();
  const isWide = useIsWideLayout();
  const offerOrder = useOrderOffer();
  const {changeStage, conflictSheet} = useStageChange();
  const boardRef = useRef(null);
  // The card moves to Lost only once its reason is saved.
  const [opportunityToLose, setOpportunityToLose] = useState(null);
  const columns = opportunities.boardColumns;
  const isEmpty = columns.every(column => column.opportunities.length === 0);
  const createAction = {
    label: t('opportunities.create'),
    onPress: () => navigation.push(ROUTES.opportunityForm),
  };

  async function moveOpportunity(opportunity, stage) {
    const isMoved = await changeStage(opportunity, stage);
    if (isMoved && stage === 'won' && (await offerOrder(opportunity))) {
      navigation.push(ROUTES.orderEditor, getOrderParams(opportunity));
    }
  }

  const drag = useCardDrag(boardRef, (opportunity, stage) => {
    if (stage === 'lost') {
      setOpportunityToLose(opportunity);
    } else {
      moveOpportunity(opportunity, stage).catch(showErrorToast);
    }
  });

  const placeholder = (
    <ScrollContent>
      <ListPlaceholder
        hasLoaded={opportunities.hasLoaded}
        emptyState={{
          icon: 'target',
          title: t('opportunities.emptyTitle'),
          message: t('opportunities.emptyMessage'),
        }}
        createAction={createAction}
      />
    </ScrollContent>
  );
  const board = isWide ? (
    <Row fills align="stretch" style={styles.wideColumns}>
      {columns.map(column => (
        <BoardColumn key={column.stage} column={column} drag={drag} />
      ))}
    </Row>
  ) : (
    <PagedColumns
      columns={columns}
      initialStage={route.params?.stage}
      drag={drag}
    />
  );

  return (
    <Screen
      isFullWidth
      title={t('opportunities.title')}
      actions={
        <>
          <ExportButton
            path="/exports/opportunities"
            records={columns.flatMap(column => column.opportunities)}
            fileName={t('opportunities.title')}
          />
          {isWide ? (
            <Button isCompact icon="plus" {...createAction} />
          ) : (
            <IconButton icon="plus" {...createAction} />
          )}
        </>
      }
      footer={drag.draggedCard && !isWide && <DropBar drag={drag} />}>
      <Column style={styles.banner}>
        <OfflineBanner />
      </Column>
      <View ref={boardRef} collapsable={false} style={styles.board}>
        {isEmpty ? placeholder : board}
        {drag.draggedCard && (
          <DragPreview {...drag.draggedCard} position={drag.cardPosition} />
        )}
      </View>
      {opportunityToLose && (
        <LostReasonSheet
          opportunity={opportunityToLose}
          onClose={() => setOpportunityToLose(null)}
        />
      )}
      {conflictSheet}
    </Screen>
  );
});

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
  board: {flex: 1, overflow: 'hidden'},
  wideColumns: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
