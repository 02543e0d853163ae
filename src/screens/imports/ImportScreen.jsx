import {observer} from 'mobx-react-lite';
import {AppText, Banner, ListRow, RowGroup} from '../../components';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {DetailScreen} from '../common/DetailScreen';
import {getImportKinds} from './importKinds';

export const ImportScreen = observer(({navigation}) => {
  const {t} = useTranslation();
  const {hasPermission} = useStores();
  const kinds = getImportKinds(hasPermission);

  return (
    <DetailScreen title={t('imports.title')}>
      <AppText color="secondary">{t('imports.introduction')}</AppText>
      <RowGroup>
        {kinds.map(({resource, icon, tone}) => (
          <ListRow
            key={resource}
            icon={icon}
            tone={tone}
            title={t(`imports.kinds.${resource}.name`)}
            subtitle={t(`imports.kinds.${resource}.contents`)}
            onPress={() => navigation.navigate(ROUTES.importFile, {resource})}
          />
        ))}
      </RowGroup>
      <Banner icon="shield-check-outline" message={t('imports.assurance')} />
    </DetailScreen>
  );
});
