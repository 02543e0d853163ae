import {observer} from 'mobx-react-lite';
import {MenuButton} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {formatNumber} from '../../utils/numbers';
import {useHistoryAction} from '../audit/useHistoryAction';
import {DetailScreen} from '../common/DetailScreen';
import {RecordLoader} from '../common/RecordLoader';
import {HandOverBanner} from './HandOverBanner';
import {MemberActions} from './MemberActions';
import {MemberSummaryCard} from './MemberSummaryCard';

const MemberDetail = observer(({member}) => {
  const {t} = useTranslation();
  const historyAction = useHistoryAction(member);
  const {handOver} = useStores().team;
  const stats = Object.entries(handOver.getUserRecords(member.id))
    .filter(([, records]) => records.length > 0)
    .map(([kind, records]) => ({
      label: t(`team.work.${kind}`),
      value: formatNumber(records.length),
    }));
  const hasUnassignedItems = handOver.unassignedItems.some(
    item => item.formerOwnerId === member.id,
  );
  return (
    <DetailScreen
      title={t('team.member')}
      actions={
        <MenuButton title={member.displayName} actions={[historyAction]} />
      }>
      <MemberSummaryCard member={member} stats={stats} />
      {hasUnassignedItems && <HandOverBanner />}
      <MemberActions member={member} />
    </DetailScreen>
  );
});

export function MemberDetailScreen({route}) {
  const {t} = useTranslation();
  const {users} = useStores();
  return (
    <RecordLoader store={users} id={route.params.id} title={t('team.member')}>
      {member => <MemberDetail member={member} />}
    </RecordLoader>
  );
}
