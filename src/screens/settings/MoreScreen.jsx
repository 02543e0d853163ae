import {observer} from 'mobx-react-lite';
import {
  Button,
  Deferred,
  ListRow,
  RowGroup,
  Section,
  useConfirm,
} from '../../components';
import {useRootStore, useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {BUSINESS_MENU} from '../../navigation/businessMenu';
import {DetailScreen} from '../common/DetailScreen';
import {SyncStatusRow} from '../sync/SyncStatusRow';
import {useSignOutQuestion} from '../sync/useSignOutQuestion';
import {AccountMenu} from '../team/AccountMenu';
import {PreferenceRow} from './PreferenceRow';

export const MoreScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const rootStore = useRootStore();
  const {hasPermission} = useStores();
  const requestConfirmation = useConfirm();
  const signOutQuestion = useSignOutQuestion();

  async function signOut() {
    if (await requestConfirmation(signOutQuestion)) {
      await rootStore.signOut();
    }
  }

  return (
    <DetailScreen title={t('common.tabs.more')}>
      <AccountMenu />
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
      <Deferred>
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
        <RowGroup>
          <SyncStatusRow />
        </RowGroup>
        <Button
          variant="danger"
          icon="logout"
          label={t('settings.signOut')}
          onPress={signOut}
        />
      </Deferred>
    </DetailScreen>
  );
});
