import {useCallback, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {spacing} from '../../theme';

function containsPoint(view, {x, y}) {
  const {left, right, top, bottom} = view.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

/**
 * The state of dragging a card within the view `boardRef`. A view with the ref
 * `createTargetRef(stage)` takes drops, which call `onDrop(opportunity, stage)`.
 */
export function useCardDrag(boardRef, onDrop) {
  const stageByTarget = useRef(new Map());
  const origin = useRef(null);
  const [draggedCard, setDraggedCard] = useState(null);
  const [hoveredStage, setHoveredStage] = useState(null);
  const cardPosition = useSharedValue({x: 0, y: 0});

  function createTargetRef(stage) {
    return view => {
      stageByTarget.current.set(view, stage);
      return () => stageByTarget.current.delete(view);
    };
  }

  function findHoveredStage({absoluteX, absoluteY}) {
    const point = {x: absoluteX, y: absoluteY};
    const [, stage = null] =
      [...stageByTarget.current].find(
        ([view]) => view && containsPoint(view, point),
      ) ?? [];
    return stage;
  }

  function updateDrag(event) {
    const {card} = origin.current;
    const board = boardRef.current.getBoundingClientRect();
    cardPosition.set({
      x: card.left - board.left + event.translationX,
      // The card stops at the board's edge, so it never covers the drop bar.
      y: Math.min(
        card.top - board.top + event.translationY,
        board.height - card.height - spacing.lg,
      ),
    });
    setHoveredStage(findHoveredStage(event));
  }

  function startDrag(opportunity, cardView, event) {
    const card = cardView.getBoundingClientRect();
    origin.current = {card, opportunity};
    updateDrag(event);
    setDraggedCard({opportunity, width: card.width});
  }

  const clearDrag = useCallback(() => {
    setDraggedCard(null);
    setHoveredStage(null);
  }, []);

  function endDrag(event) {
    const {opportunity} = origin.current;
    const stage = event.canceled ? null : findHoveredStage(event);
    clearDrag();
    if (stage && stage !== opportunity.stage) {
      onDrop(opportunity, stage);
    }
  }

  return {
    draggedCard,
    hoveredStage,
    cardPosition,
    createTargetRef,
    startDrag,
    updateDrag,
    endDrag,
    clearDrag,
  };
}
