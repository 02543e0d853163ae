import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AppText,
  Button,
  Column,
  ProgressBar,
  Screen,
  showToast,
} from '../../components';
import {useDeviceServices} from '../../hooks/useDeviceServices';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ImportStore} from '../../models/ImportStore';
import {ImportInstructions} from './ImportInstructions';
import {ImportReview} from './ImportReview';

const UploadProgress = observer(({upload: {isDryRun, fraction}}) => {
  const {t} = useTranslation();
  const processingText = t(isDryRun ? 'imports.checking' : 'imports.saving');
  if (fraction === 1) {
    return <Button isLoading label={processingText} />;
  }
  const label = t('imports.uploading', {percent: Math.round(fraction * 100)});
  return (
    <Column gap="md">
      <AppText variant="label" isNumeric>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
});

export const ImportFlow = observer(({resource, nextResource}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const workspace = useStores();
  const {files} = useDeviceServices();
  const [store] = useState(() => new ImportStore(workspace, resource));
  const {file, result, upload} = store;

  async function chooseFile() {
    const choice = await files.chooseSpreadsheet();
    if (choice.status === 'ok') {
      await store.previewFile(choice.file);
    } else if (choice.status !== 'cancelled') {
      showToast(t('imports.pickerUnavailable'), 'danger');
    }
  }

  async function importFile() {
    await store.importFile();
    if (store.result.isImported) {
      showToast(t('imports.imported', {count: store.changeCount}));
    }
  }

  function getMainAction() {
    if (result?.isImported) {
      return nextResource
        ? {
            label: t('imports.next', {
              name: t(`imports.kinds.${nextResource}.name`),
            }),
            onPress: () => navigation.setParams({resource: nextResource}),
          }
        : {label: t('common.done'), onPress: () => navigation.popToTop()};
    }
    if (result?.errorCount === 0 && store.changeCount > 0) {
      return {
        icon: 'tray-arrow-down',
        label: t('imports.importRecords', {count: store.changeCount}),
        onPress: importFile,
      };
    }
    return {
      icon: 'folder-open-outline',
      label: t(file ? 'imports.chooseAnotherFile' : 'imports.chooseFile'),
      onPress: chooseFile,
    };
  }

  return (
    <Screen
      title={t(`imports.kinds.${resource}.title`)}
      footer={
        upload ? (
          <UploadProgress upload={upload} />
        ) : (
          <Button {...getMainAction()} />
        )
      }>
      {result ? (
        <ImportReview store={store} onChooseFile={chooseFile} />
      ) : (
        <ImportInstructions store={store} />
      )}
    </Screen>
  );
});
