import {observer} from 'mobx-react-lite';
import {ActivityIndicator, Image, Modal, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Banner, IconButton, Row} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {createStyleHook, sizes, spacing, useColors} from '../../theme';
import {useImageUri} from './useImageUri';
import {useZoom} from './useZoom';

const ZOOM_STEP = 1.8;

/** Shows the thumbnail until the full image arrives. */
const ViewerPage = observer(({title, image, onPrevious, onNext}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const thumbnail = useImageUri(image, 'thumbnail');
  const fullImage = useImageUri(image, 'full');
  const zoom = useZoom();
  const uri = fullImage.uri ?? thumbnail.uri;

  return (
    <>
      <GestureDetector gesture={zoom.gesture}>
        <View
          collapsable={false}
          onLayout={zoom.handleLayout}
          style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
            {uri ? (
              <Image
                accessible
                aria-label={title}
                source={{uri}}
                resizeMode="contain"
                style={styles.image}
              />
            ) : null}
          </Animated.View>
          {!fullImage.uri && !fullImage.error && (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={colors.primary}
            />
          )}
        </View>
      </GestureDetector>
      {fullImage.error && (
        <View style={styles.bar}>
          <Banner
            tone="warning"
            title={t('media.fullSizeFailed')}
            message={describeError(fullImage.error)}
            action={{label: t('common.retry'), onPress: fullImage.retryLoad}}
          />
        </View>
      )}
      <Row justify="center" gap="xl" style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label={t('media.previous')}
          isDisabled={!onPrevious}
          onPress={onPrevious}
        />
        <IconButton
          icon="magnify-minus-outline"
          label={t('media.zoomOut')}
          onPress={() => zoom.multiplyScale(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('media.zoomIn')}
          onPress={() => zoom.multiplyScale(ZOOM_STEP)}
        />
        <IconButton
          icon="chevron-right"
          label={t('media.next')}
          isDisabled={!onNext}
          onPress={onNext}
        />
      </Row>
    </>
  );
});

/** Fills the screen while it is mounted. */
export function ImageViewer({
  title,
  images,
  index,
  onIndexChange,
  onRemove,
  onClose,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <GestureHandlerRootView
        style={[
          styles.viewer,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <Row style={styles.bar}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
          <AppText
            role="heading"
            variant="heading"
            align="center"
            style={[styles.title, !onRemove && styles.titleWithoutAction]}>
            {title}
          </AppText>
          {onRemove && (
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('media.remove')}
              onPress={onRemove}
            />
          )}
        </Row>
        <ViewerPage
          key={index}
          title={title}
          image={images[index]}
          onPrevious={index > 0 ? () => onIndexChange(index - 1) : undefined}
          onNext={
            index < images.length - 1
              ? () => onIndexChange(index + 1)
              : undefined
          }
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  viewer: {flex: 1, backgroundColor: colors.surface},
  bar: {padding: spacing.sm},
  title: {flex: 1},
  titleWithoutAction: {marginRight: sizes.touchTarget + spacing.sm},
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
  image: {flex: 1, pointerEvents: 'none'},
}));
