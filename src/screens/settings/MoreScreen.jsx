import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ListRow,
  RowGroup,
  Section,
  SummaryCard,
  useConfirm,
} from '../../components';
import {useRootStore, useStores} from '../../hooks/useStores';
import {BUSINESS_MENU} from '../../navigation/businessMenu';
import {joinParts} from '../../utils/text';
import {DetailScreen} from '../common/DetailScreen';
import {PreferenceRow} from './PreferenceRow';

export const MoreScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const rootStore = useRootStore();
  const {user, company, hasPermission} = useStores();
  const requestConfirmation = useConfirm();

  async function signOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await rootStore.signOut();
    }
  }

  return (
    <DetailScreen title={t('common.tabs.more')}>
      <SummaryCard
        icon="account-outline"
        title={user.displayName}
        subtitle={joinParts([t(`common.roles.${user.role}`), company.name])}
      />
      <Section title={t('settings.business')}>
        <RowGroup>
          {BUSINESS_MENU.filter(entry => hasPermission(entry.permission)).map(
            entry => (
              <ListRow
                key={entry.routeName}
                icon={entry.icon}
                tone={entry.tone}
                title={t(entry.labelKey)}
                onPress={() => navigation.navigate(entry.routeName)}
              />
            ),
          )}
        </RowGroup>
      </Section>
      <Section title={t('settings.preferences')}>
        <RowGroup>
          <PreferenceRow
            name="language"
            icon="translate"
            values={['system', 'zh-CN', 'en']}
          />
          <PreferenceRow
            name="colorScheme"
            icon="theme-light-dark"
            values={['system', 'light', 'dark']}
          />
        </RowGroup>
      </Section>
      <Button
        variant="danger"
        icon="logout"
        label={t('settings.signOut')}
        onPress={signOut}
      />
    </DetailScreen>
  );
});
