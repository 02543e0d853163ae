import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Chip, useIsFirstRender} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {BoardColumn} from './BoardColumn';

const MAX_COLUMN_WIDTH = 320;
// The part of the window that shows the margin and the edge of the next column.
const RESERVED_WIDTH = 84;

function StageChips({columns, selectedIndex, onSelect}) {
  const {t} = useTranslation();
  const scrollRef = useRef(null);
  const [offsetByIndex, setOffsetByIndex] = useState({});
  // The previous chip stays in view, so the user can step back.
  const scrollOffset =
    (offsetByIndex[selectedIndex - 1] ?? spacing.lg) - spacing.lg;

  useEffect(() => {
    scrollRef.current.scrollTo({x: scrollOffset});
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={styles.chips}>
      {columns.map(({stage, opportunities}, index) => (
        <View
          key={stage}
          onLayout={({nativeEvent: {layout}}) =>
            setOffsetByIndex(offsets => ({...offsets, [index]: layout.x}))
          }>
          <Chip
            label={t('opportunities.stageCount', {
              stage: t(`opportunities.stages.${stage}`),
              count: opportunities.length,
            })}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

/** The board on a narrow window: one column at a time, under chips that scroll to each. */
export function PagedColumns({columns, initialStage, drag}) {
  const {width} = useWindowDimensions();
  const isFirstRender = useIsFirstRender();
  const scrollRef = useRef(null);
  const [visibleIndex, setVisibleIndex] = useState(() =>
    Math.max(
      0,
      columns.findIndex(({stage, opportunities}) =>
        initialStage ? stage === initialStage : opportunities.length > 0,
      ),
    ),
  );
  const columnWidth = Math.min(width - RESERVED_WIDTH, MAX_COLUMN_WIDTH);
  const columnInterval = columnWidth + spacing.md;

  function scrollToColumn(index, animated) {
    scrollRef.current.scrollTo({x: index * columnInterval, animated});
  }

  return (
    <>
      <StageChips
        columns={columns}
        selectedIndex={visibleIndex}
        onSelect={index => scrollToColumn(index, true)}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={columnInterval}
        decelerationRate="fast"
        scrollEnabled={!drag.draggedCard}
        scrollEventThrottle={50}
        onContentSizeChange={() => scrollToColumn(visibleIndex, false)}
        onScroll={({nativeEvent}) =>
          setVisibleIndex(
            Math.round(nativeEvent.contentOffset.x / columnInterval),
          )
        }
        contentContainerStyle={[
          styles.columns,
          {paddingRight: width - columnWidth - spacing.lg},
        ]}>
        {columns.map((column, index) => (
          <BoardColumn
            key={column.stage}
            column={column}
            width={columnWidth}
            showsCards={!isFirstRender || index === visibleIndex}
            drag={drag}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  chipRow: {flexGrow: 0, flexShrink: 0},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  columns: {
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
