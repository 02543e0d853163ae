import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {Icon, Touchable} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {createStyleHook, radius} from '../../theme';
import {ImageViewer} from './ImageViewer';
import {useImageUri} from './useImageUri';

const Thumbnail = observer(({image, label, onPress}) => {
  const styles = useStyles();
  const {uri, error} = useImageUri(image, 'thumbnail');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.thumbnail}>
      {uri ? (
        <Image
          aria-hidden
          source={{uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={error ? 'image-off-outline' : 'image-outline'} />
      )}
    </Touchable>
  );
});

/** Items for a wrapping Row; each opens the viewer. `kind` is `scan` or `photo`. */
export function Thumbnails({kind, images, onRemove}) {
  const {t} = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const getLabel = index =>
    t(`media.${kind}.position`, {number: index + 1, total: images.length});

  function removeOpenImage() {
    setOpenIndex(null);
    onRemove(openIndex);
  }

  return (
    <>
      {images.map((image, index) => (
        <Thumbnail
          key={index}
          image={image}
          label={getLabel(index)}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {openIndex !== null && openIndex < images.length && (
        <ImageViewer
          title={getLabel(openIndex)}
          images={images}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onRemove={onRemove && removeOpenImage}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  thumbnail: {
    width: 72,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.badge,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
}));
