import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Banner,
  CardList,
  Chip,
  ChipRow,
  Column,
  EmptyState,
  NoMatchState,
  RowGroup,
  Screen,
  ScrollContent,
  SearchInput,
  Section,
  SkeletonRows,
} from '../../components';
import {useTranslation} from '../../hooks/useTranslation';
import {spacing} from '../../theme';
import {joinParts} from '../../utils/text';
import {SearchResultRow} from './SearchResultRow';
import {useGlobalSearch} from './useGlobalSearch';

const PREVIEW_ROW_COUNT = 3;

function ResultSection({kind, records, onSeeAll}) {
  const {t} = useTranslation();
  return (
    <Section
      title={t(`search.kinds.${kind}`)}
      action={
        records.length > PREVIEW_ROW_COUNT && {
          label: t('common.seeAll'),
          onPress: onSeeAll,
        }
      }>
      <RowGroup>
        {records.slice(0, PREVIEW_ROW_COUNT).map(record => (
          <SearchResultRow key={record.id} kind={kind} record={record} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ResultList({results}) {
  const {t} = useTranslation();
  const [selectedKind, setSelectedKind] = useState(null);
  const selectedResult =
    results.length === 1
      ? results[0]
      : results.find(({kind}) => kind === selectedKind);

  return (
    <>
      <Column style={styles.controls}>
        <ChipRow>
          {results.length > 1 && (
            <Chip
              label={t('common.all')}
              isSelected={!selectedResult}
              onPress={() => setSelectedKind(null)}
            />
          )}
          {results.map(({kind, records}) => (
            <Chip
              key={kind}
              label={`${t(`search.kinds.${kind}`)} ${records.length}`}
              isSelected={kind === selectedResult?.kind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </ChipRow>
      </Column>
      {selectedResult ? (
        <CardList
          key={selectedResult.kind}
          items={selectedResult.records}
          renderRow={record => (
            <SearchResultRow kind={selectedResult.kind} record={record} />
          )}
        />
      ) : (
        <ScrollContent>
          {results.map(result => (
            <ResultSection
              key={result.kind}
              {...result}
              onSeeAll={() => setSelectedKind(result.kind)}
            />
          ))}
        </ScrollContent>
      )}
    </>
  );
}

const SearchResults = observer(({searchText, onChangeText}) => {
  const {t} = useTranslation();
  const {kinds, results, serverStatus} = useGlobalSearch(searchText);

  if (!searchText) {
    return (
      <ScrollContent>
        <EmptyState
          icon="magnify"
          title={t('search.emptyTitle')}
          message={joinParts(kinds.map(kind => t(`search.kinds.${kind}`)))}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      {serverStatus === 'failed' && (
        <Column style={styles.controls}>
          <Banner
            tone="neutral"
            icon="cloud-off-outline"
            message={t('search.cacheOnly')}
          />
        </Column>
      )}
      {results.length > 0 ? (
        <ResultList results={results} />
      ) : (
        <ScrollContent>
          {serverStatus === 'pending' ? (
            <SkeletonRows rowCount={PREVIEW_ROW_COUNT} />
          ) : (
            <NoMatchState
              searchText={searchText}
              onClear={() => onChangeText('')}
            />
          )}
        </ScrollContent>
      )}
    </>
  );
});

export function SearchScreen() {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen title={t('common.search')}>
      <Column style={styles.controls}>
        <SearchInput
          autoFocus
          value={searchText}
          placeholder={t('search.placeholder')}
          onChangeText={setSearchText}
        />
      </Column>
      <SearchResults
        searchText={searchText.trim()}
        onChangeText={setSearchText}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
