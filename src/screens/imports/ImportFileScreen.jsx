import {observer} from 'mobx-react-lite';
import {useStores} from '../../hooks/useStores';
import {ImportFlow} from './ImportFlow';
import {getImportKinds} from './importKinds';
import {ImportScreen} from './ImportScreen';

export const ImportFileScreen = observer(({navigation, route}) => {
  const {hasPermission} = useStores();
  const {resource} = route.params;
  const resources = getImportKinds(hasPermission).map(kind => kind.resource);

  // An address can name an import that the role lacks.
  if (!resources.includes(resource)) {
    return <ImportScreen navigation={navigation} />;
  }
  return (
    <ImportFlow
      key={resource}
      resource={resource}
      nextResource={resources[resources.indexOf(resource) + 1]}
    />
  );
});
