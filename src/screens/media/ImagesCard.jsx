import {StyleSheet} from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  Column,
  Row,
  useField,
} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useTranslation} from '../../hooks/useTranslation';
import {Thumbnails} from './Thumbnails';
import {usePhotoCapture} from './usePhotoCapture';

const MAX_IMAGE_COUNT = 20;
const CAMERA_ICON_BY_KIND = {scan: 'line-scan', photo: 'camera-outline'};

function CaptureProblem({kind, problem}) {
  const {t} = useTranslation();
  const {openSettings} = useDeviceServices();
  if (problem !== 'denied') {
    return <Banner tone="warning" message={t(`media.problems.${problem}`)} />;
  }
  return (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      title={t('media.problems.denied')}
      message={t(`media.${kind}.deniedMessage`)}
      action={
        openSettings && {label: t('common.openSettings'), onPress: openSettings}
      }
    />
  );
}

/** Thumbnails and, with `onAdd`, the camera and library buttons. `kind` is `scan` or `photo`. */
export function ImagesCard({kind, images, note, onAdd, onRemove, children}) {
  const {t} = useTranslation();
  const {problem, takePhoto, choosePhoto} = usePhotoCapture(onAdd);
  const isFull = images.length >= MAX_IMAGE_COUNT;
  const noteText =
    onAdd && isFull
      ? t('media.limitReached', {maxCount: MAX_IMAGE_COUNT})
      : note;

  return (
    <>
      <Card>
        <Row wraps gap="md">
          <Thumbnails kind={kind} images={images} onRemove={onRemove} />
          {onAdd && !isFull && (
            <Column gap="sm" style={styles.buttons}>
              <Button
                isCompact
                variant="secondary"
                icon={CAMERA_ICON_BY_KIND[kind]}
                label={t(
                  `media.${kind}.${images.length > 0 ? 'takeAnother' : 'take'}`,
                )}
                onPress={takePhoto}
              />
              <Button
                isCompact
                variant="secondary"
                icon="image-outline"
                label={t('media.choose')}
                onPress={choosePhoto}
              />
              {children}
            </Column>
          )}
        </Row>
        {noteText ? (
          <AppText variant="caption" color="secondary">
            {noteText}
          </AppText>
        ) : null}
      </Card>
      {problem ? <CaptureProblem kind={kind} problem={problem} /> : null}
    </>
  );
}

/** Edits the form's `imageKeys`. `onAdd(file)` runs after the value changes. */
export function ImagesField({onAdd, emptyNote, ...cardProps}) {
  const {field, errorMessage} = useField({name: 'imageKeys'});

  function addImage(file) {
    field.onChange([...field.value, file]);
    return onAdd?.(file);
  }

  function removeImage(removedIndex) {
    field.onChange(
      field.value.filter((image, index) => index !== removedIndex),
    );
  }

  return (
    <>
      <ImagesCard
        images={field.value}
        note={field.value.length === 0 ? emptyNote : undefined}
        onAdd={addImage}
        onRemove={removeImage}
        {...cardProps}
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </>
  );
}

const styles = StyleSheet.create({buttons: {flexGrow: 1, flexBasis: 170}});
