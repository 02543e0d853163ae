import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Column,
  MenuButton,
  ProgressBar,
  Row,
  Screen,
  SearchInput,
  TextLink,
  useConfirm,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFormat} from '../../hooks/useFormat';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {ROUTES} from '../../navigation/routeNames';
import {spacing} from '../../theme';
import {ListPlaceholder} from '../common/ListPlaceholder';
import {useListFilters} from '../common/useListFilters';
import {OfflineBanner} from '../sync/OfflineBanner';
import {CountLineRow} from './CountLineRow';
import {CountScanButton} from './CountScanButton';
import {FoundBatchSheet} from './FoundBatchSheet';
import {InputList} from './InputList';

function useDiscardAction() {
  const {t} = useTranslation();
  const {counts} = useStores();
  const requestConfirmation = useConfirm();

  async function discardCount() {
    const isConfirmed = await requestConfirmation({
      title: t('counts.discardTitle'),
      message: t('counts.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      counts.discardCount();
    }
  }

  return {
    label: t('counts.discard'),
    icon: 'delete-outline',
    isDestructive: true,
    onPress: discardCount,
  };
}

export const CountInProgress = observer(({draft}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatShortDateTime} = useFormat();
  const {counts} = useStores();
  const filters = useListFilters();
  const foundSheet = useDisclosure();
  const discardAction = useDiscardAction();
  // Fixed when the user asks, so that a row does not vanish at its first digit.
  const [hiddenIds, setHiddenIds] = useState(null);
  const {lines} = counts;
  const countedCount = counts.countedEntries.length;
  const progressText = t('counts.progress', {
    countedCount,
    lineCount: lines.length,
  });
  const foundAction = {
    label: t('counts.addFound'),
    icon: 'plus',
    onPress: foundSheet.open,
  };

  function toggleCountedLines() {
    const countedLines = lines.filter(
      line => counts.getCountedQty(line.batch) !== null,
    );
    setHiddenIds(hiddenIds ? null : new Set(countedLines.map(line => line.id)));
  }

  const footer = (
    <Row gap="md">
      <CountScanButton onSearch={filters.setSearchText} />
      <Button
        fills
        label={t('counts.review')}
        isDisabled={countedCount === 0}
        onPress={() => navigation.navigate(ROUTES.stockCountReview)}
      />
    </Row>
  );
  return (
    <Screen
      title={t('counts.title')}
      actions={
        <MenuButton
          title={t('counts.title')}
          actions={[foundAction, discardAction]}
        />
      }
      footer={footer}>
      <Column gap="md" style={styles.controls}>
        <OfflineBanner />
        {counts.hasSaveFailed && (
          <Banner tone="danger" message={t('counts.saveFailed')} />
        )}
        <SearchInput
          value={filters.searchText}
          placeholder={t('stock.searchPlaceholder')}
          onChangeText={filters.setSearchText}
        />
        <Row justify="space-between">
          <AppText variant="label">{progressText}</AppText>
          {(countedCount > 0 || hiddenIds) && (
            <TextLink
              label={t(hiddenIds ? 'counts.showCounted' : 'counts.hideCounted')}
              onPress={toggleCountedLines}
            />
          )}
        </Row>
        <ProgressBar
          label={progressText}
          fraction={countedCount / lines.length}
        />
      </Column>
      <InputList
        items={filters.searchRecords(
          lines.filter(line => !hiddenIds?.has(line.id)),
        )}
        renderRow={line => <CountLineRow line={line} />}
        header={
          <AppText variant="caption" color="secondary">
            {t('counts.hint', {time: formatShortDateTime(draft.startedAt)})}
          </AppText>
        }
        empty={
          <ListPlaceholder
            hasLoaded
            filters={filters}
            emptyState={{
              icon: 'clipboard-check-outline',
              title: t('counts.emptyTitle'),
              message: t('counts.emptyMessage'),
            }}
          />
        }
        footer={<Button variant="secondary" {...foundAction} />}
      />
      {foundSheet.isOpen && (
        <FoundBatchSheet goods={{}} onClose={foundSheet.close} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
