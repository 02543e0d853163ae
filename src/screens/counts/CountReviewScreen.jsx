import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  EmptyCard,
  ReasonSheet,
  Screen,
  Section,
  showToast,
  StatRow,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useTranslation} from '../../hooks/useTranslation';
import {describeError} from '../../locales/describeError';
import {ROUTES} from '../../navigation/routeNames';
import {formatNumber} from '../../utils/numbers';
import {
  getBatchKey,
  getDifference,
  hasStockMoved,
  MAX_COUNT_LINE_COUNT,
  needsReason,
} from '../../utils/stockCounts';
import {OfflineBanner} from '../sync/OfflineBanner';
import {CountedQtySheet} from './CountedQtySheet';
import {CountLoader} from './CountLoader';
import {InputList} from './InputList';
import {ReviewRow} from './ReviewRow';

const ReviewSummary = observer(({differenceCount}) => {
  const {t} = useTranslation();
  const {counts} = useStores();
  const countedCount = counts.countedEntries.length;
  const blankCount = counts.lines.length - countedCount;
  return (
    <Card>
      <StatRow
        stats={[
          {label: t('counts.counted'), value: formatNumber(countedCount)},
          {
            label: t('counts.differences'),
            value: formatNumber(differenceCount),
          },
          {label: t('counts.notCounted'), value: formatNumber(blankCount)},
        ]}
      />
      {blankCount > 0 && (
        <AppText variant="caption" color="secondary">
          {t('counts.blankNotice')}
        </AppText>
      )}
    </Card>
  );
});

const CountReview = observer(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {counts} = useStores();
  const reasonSheet = useDisclosure();
  const [recountedBatch, setRecountedBatch] = useState(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [serverError, setServerError] = useState(null);

  const entries = counts.countedEntries;
  const differences = entries.filter(entry => getDifference(entry) !== 0);
  const missingReasonCount = entries.filter(needsReason).length;
  const isTooLarge = entries.length > MAX_COUNT_LINE_COUNT;
  const errorMessage = [
    isTooLarge &&
      t('counts.tooManyLines', {maxCount: formatNumber(MAX_COUNT_LINE_COUNT)}),
    serverError && describeError(serverError),
    isSubmitted &&
      missingReasonCount > 0 &&
      t('counts.reasonsMissing', {count: missingReasonCount}),
  ].find(Boolean);

  async function confirmCount() {
    setIsSubmitted(true);
    setServerError(null);
    if (missingReasonCount > 0) {
      return;
    }
    try {
      const {id, documentNo} = await counts.confirmCount();
      showToast(t('counts.done', {documentNo}));
      navigation.replace(ROUTES.stockCountDetail, {id});
    } catch (error) {
      setServerError(error);
    }
  }

  const header = (
    <>
      <OfflineBanner />
      <ReviewSummary differenceCount={differences.length} />
      <Section
        title={t('counts.differences')}
        action={
          missingReasonCount > 1 && {
            label: t('counts.fillReasons'),
            onPress: reasonSheet.open,
          }
        }
      />
    </>
  );
  const footer = (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <Button
        label={t('counts.confirm')}
        isDisabled={entries.length === 0 || isTooLarge}
        onPress={confirmCount}
      />
    </>
  );
  return (
    <Screen title={t('counts.reviewTitle')} footer={footer}>
      <InputList
        items={[
          ...entries.filter(hasStockMoved),
          ...differences.filter(entry => !hasStockMoved(entry)),
        ]}
        keyExtractor={entry => getBatchKey(entry.batch)}
        header={header}
        renderRow={entry => (
          <ReviewRow
            entry={entry}
            showsErrors={isSubmitted}
            onRecount={() => setRecountedBatch(entry.batch)}
          />
        )}
        empty={
          <EmptyCard
            icon="check-all"
            tone="success"
            message={t('counts.noDifferences')}
          />
        }
      />
      {recountedBatch && (
        <CountedQtySheet
          batch={recountedBatch}
          onClose={() => setRecountedBatch(null)}
        />
      )}
      {reasonSheet.isOpen && (
        <ReasonSheet
          title={t('counts.fillReasons')}
          message={t('counts.fillReasonsMessage')}
          placeholder={t('counts.reasonPlaceholder')}
          submitLabel={t('common.save')}
          onSubmit={({reason}) => counts.fillMissingReasons(reason)}
          onClose={reasonSheet.close}
        />
      )}
    </Screen>
  );
});

export function CountReviewScreen() {
  return (
    <CountLoader>
      <CountReview />
    </CountLoader>
  );
}
