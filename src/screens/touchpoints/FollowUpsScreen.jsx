import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {AppText, CardList, Screen, SegmentedControl} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {ATTENTION_DAYS, FOLLOW_UP_VIEWS} from '../../utils/followUps';
import {joinParts} from '../../utils/text';
import {ListPlaceholder} from '../common/ListPlaceholder';
import {CustomerRow} from '../customers/CustomerRow';
import {ExportButton} from '../exporting/ExportButton';
import {OfflineBanner} from '../sync/OfflineBanner';

const FollowUpRow = observer(({customer}) => {
  const navigation = useNavigation();
  const {touchpoints, users, user} = useStores();
  return (
    <CustomerRow
      customer={customer}
      note={joinParts([
        customer.ownerId !== user.id && users.getDisplayName(customer.ownerId),
        touchpoints.getLatestTouchpoint(customer)?.notes,
      ])}
      onPress={() => navigation.push(ROUTES.customerDetail, {id: customer.id})}
    />
  );
});

export const FollowUpsScreen = observer(({navigation, route}) => {
  const {t} = useTranslation();
  const {customers, touchpoints, sync} = useStores();
  const view =
    FOLLOW_UP_VIEWS.find(name => name === route.params?.view) ?? 'today';
  const customersByView = touchpoints.customersByFollowUpView;

  const header = (
    <>
      <OfflineBanner />
      <SegmentedControl
        label={t('touchpoints.followUps.title')}
        options={FOLLOW_UP_VIEWS.map(value => ({
          value,
          label: t(`touchpoints.followUps.views.${value}`, {
            count: customersByView[value].length,
          }),
        }))}
        value={view}
        onChange={value => navigation.setParams({view: value})}
      />
      {view === 'attention' && (
        <AppText variant="caption" color="secondary">
          {t('touchpoints.followUps.attentionHint', {dayCount: ATTENTION_DAYS})}
        </AppText>
      )}
    </>
  );
  const emptyState = {
    icon: 'calendar-check-outline',
    tone: 'success',
    title: t(`touchpoints.followUps.emptyTitles.${view}`),
    message: t('touchpoints.followUps.emptyMessage'),
  };
  const createAction = {
    label: t('touchpoints.create'),
    onPress: () => navigation.push(ROUTES.touchpointForm),
  };

  const title = t(
    view === 'attention'
      ? 'touchpoints.followUps.attention'
      : 'touchpoints.followUps.title',
  );

  return (
    <Screen
      title={title}
      actions={
        <ExportButton
          path="/exports/follow-ups"
          records={customersByView[view]}
          fileName={title}
        />
      }>
      <CardList
        items={customersByView[view]}
        renderRow={customer => <FollowUpRow customer={customer} />}
        header={header}
        empty={
          <ListPlaceholder
            hasLoaded={customers.hasLoaded}
            emptyState={emptyState}
            createAction={createAction}
          />
        }
        onRefresh={sync.syncNow}
      />
    </Screen>
  );
});
