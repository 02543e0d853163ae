import {AppText, Badge, SummaryCard} from '../../components';
import {useFormat} from '../../hooks/useFormat';
import {useTranslation} from '../../hooks/useTranslation';
import {ROLE_ICONS} from './roleIcons';

export function MemberSummaryCard({member, stats}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {icon, tone} = ROLE_ICONS[member.role];
  return (
    <SummaryCard
      icon={icon}
      tone={member.active ? tone : 'neutral'}
      title={member.displayName}
      subtitle={member.email}
      badges={
        <>
          <Badge tone={tone} label={t(`common.roles.${member.role}`)} />
          {!member.active && <Badge label={t('team.deactivated')} />}
          <AppText variant="caption" color="secondary">
            {t('team.joinedOn', {date: formatDate(member.createdAt)})}
          </AppText>
        </>
      }
      stats={stats}
    />
  );
}
