import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Pressable, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useIsWideLayout} from '../../hooks/useLayout';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {createStyleHook, radius} from '../../theme';
import {OpportunityCard} from './OpportunityCard';

// A finger that moves sooner than this scrolls the board.
const LONG_PRESS_MS = 300;

/** A tap opens the opportunity and a long press drags it. `drag` is the result of useCardDrag. */
export function DraggableCard({opportunity, drag}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const cardRef = useRef(null);
  const hasDragged = useRef(false);
  const isDragged = drag.draggedCard?.opportunity.id === opportunity.id;

  // A sync can remove the card in mid-drag; its gesture then never ends.
  const {clearDrag} = drag;
  useEffect(() => (isDragged ? clearDrag : undefined), [isDragged, clearDrag]);

  const gesture = usePanGesture({
    enabled: !drag.draggedCard || isDragged,
    activateAfterLongPress: LONG_PRESS_MS,
    // The callbacks measure views and set state, so they run on the JS thread.
    disableReanimated: true,
    onActivate: event => {
      hasDragged.current = true;
      drag.startDrag(opportunity, cardRef.current, event);
    },
    onUpdate: event => drag.updateDrag(event),
    onDeactivate: event => drag.endDrag(event),
  });

  function handlePress() {
    // A browser sends a click when a drag ends.
    if (!hasDragged.current) {
      navigation.push(ROUTES.opportunityForm, {id: opportunity.id});
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction={isWide ? 'pan-y' : 'pan-x'}>
      <View ref={cardRef} collapsable={false}>
        {isDragged && <View style={styles.placeholder} />}
        <Pressable
          role="button"
          accessibilityHint={t('opportunities.cardHint')}
          onPressIn={() => {
            hasDragged.current = false;
          }}
          onPress={handlePress}
          style={({pressed}) => [
            styles.target,
            pressed && styles.pressed,
            isDragged && styles.hidden,
          ]}>
          <OpportunityCard opportunity={opportunity} />
        </Pressable>
      </View>
    </GestureDetector>
  );
}

/** The copy of a card that follows the pointer. */
export function DragPreview({opportunity, width, position}) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: position.get().x},
      {translateY: position.get().y},
      {rotate: '-3deg'},
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.preview, {width}, positionStyle]}>
      <OpportunityCard opportunity={opportunity} />
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  target: {borderRadius: radius.card},
  pressed: {opacity: 0.7},
  hidden: {opacity: 0},
  placeholder: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.secondary,
    opacity: 0.4,
  },
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radius.card,
    boxShadow: colors.overlayShadow,
    pointerEvents: 'none',
  },
}));
