import {Banner, Row, TextLink} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useTranslation} from '../../hooks/useTranslation';
import {formatPosition} from './touchpointFormValues';

/** Takes the result of usePosition. */
export function PositionStatus({result, retry}) {
  const {t} = useTranslation();
  const {openSettings} = useDeviceServices();
  if (result === null) {
    return (
      <Banner
        tone="neutral"
        icon="crosshairs"
        title={t('touchpoints.location.pending')}
        message={t('touchpoints.location.pendingHint')}
      />
    );
  }
  if (result.status === 'ok') {
    return (
      <Banner
        tone="success"
        icon="crosshairs-gps"
        title={formatPosition(result)}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      title={t(`touchpoints.location.${result.status}`)}
      message={t('touchpoints.location.consequence')}>
      <Row gap="xl">
        {openSettings && result.status !== 'timeout' && (
          <TextLink
            isUnderlined
            color="warning"
            label={t('common.openSettings')}
            onPress={openSettings}
          />
        )}
        <TextLink
          isUnderlined
          color="warning"
          label={t('common.retry')}
          onPress={retry}
        />
      </Row>
    </Banner>
  );
}
