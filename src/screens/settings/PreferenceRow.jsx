import {observer} from 'mobx-react-lite';
import {ListRow, OptionSheet} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRootStore} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';

/** Shows and changes the choice `name` of the SettingsStore. */
export const PreferenceRow = observer(({name, icon, values}) => {
  const {t} = useTranslation();
  const {settings} = useRootStore();
  const sheet = useDisclosure();
  const title = t(`settings.${name}`);
  const getLabel = value => t(`settings.${name}s.${value}`);
  return (
    <>
      <ListRow
        icon={icon}
        tone="neutral"
        title={title}
        subtitle={getLabel(settings.choices[name])}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.sheetProps}
        title={title}
        options={values.map(value => ({value, label: getLabel(value)}))}
        value={settings.choices[name]}
        onSelect={value => settings.saveChoices({[name]: value})}
      />
    </>
  );
});
