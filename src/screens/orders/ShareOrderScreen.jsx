import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Screen, ScrollContent} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {radius, sizes, ThemeContext} from '../../theme';
import {RecordLoader} from '../common/RecordLoader';
import {OrderImageCard} from './OrderImageCard';

export function ShareOrderScreen({route}) {
  const {t} = useTranslation();
  const {orders} = useStores();
  const {viewCapture, sharing} = useDeviceServices();
  const cardRef = useRef(null);
  const title = t('orders.share.title');

  async function shareImage(order) {
    const content = await viewCapture.captureView(cardRef);
    await sharing.shareFile({
      ...content,
      fileName: `${order.orderNo ?? t('orders.unnumbered')}.png`,
    });
  }

  return (
    <RecordLoader store={orders} id={route.params.id} title={title}>
      {order => (
        <Screen
          title={title}
          footer={
            <Button
              icon="share-variant"
              label={t('orders.share.submit')}
              onPress={() => shareImage(order)}
            />
          }>
          <ScrollContent>
            <View style={styles.preview}>
              <ThemeContext value="light">
                <OrderImageCard order={order} viewRef={cardRef} />
              </ThemeContext>
            </View>
          </ScrollContent>
        </Screen>
      )}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: '100%',
    maxWidth: sizes.detailPaneWidth,
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
