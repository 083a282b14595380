import type { SearchResult } from '@nordet/core/search/searchIndex';
import { listDefaultResults, searchPlaces } from '@nordet/core/search/searchPlaces';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentLocation } from '../../state/location/useCurrentLocation';
import { useTranslator } from '../../state/settings/preferences';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ListGroup } from '../components/ListGroup';
import { Notice } from '../components/Notice';
import { ScrollScreen } from '../components/ScrollScreen';
import { useAnnouncement } from '../components/useAnnouncement';
import { DropPinCard } from './DropPinCard';
import { SearchBar } from './SearchBar';
import { SearchResultRow } from './SearchResultRow';
import { usePlaceSubmission } from './usePlaceSubmission';

function getResultKey({ nameEn, lat, lon }: SearchResult): string {
  return [nameEn, lat, lon].join();
}

export function SearchScreen(): ReactNode {
  const t = useTranslator();
  const { point: origin } = useCurrentLocation();
  const [query, setQuery] = useState('');
  const { errorMessage, submitPlace } = usePlaceSubmission(query);
  const trimmedQuery = query.trim();
  const { match, results } = useMemo(
    () =>
      trimmedQuery === ''
        ? { match: null, results: listDefaultResults(origin) }
        : searchPlaces(trimmedQuery),
    [trimmedQuery, origin],
  );
  const hasResults = results.length > 0;
  const noMatchTitle = t(hasResults ? 'search.noExactMatch' : 'search.notFound', {
    query: trimmedQuery,
  });
  useAnnouncement(errorMessage);
  useAnnouncement(match === 'none' ? noMatchTitle : null);

  return (
    <ScrollScreen header={<SearchBar query={query} onChange={setQuery} />}>
      {errorMessage !== null && (
        <Card role="alert">
          <Notice icon="alert-circle" tone="danger" title={errorMessage} />
        </Card>
      )}
      {hasResults && (
        <ListGroup title={t(`search.headings.${match ?? 'default'}`)}>
          {results.map((result) => (
            <SearchResultRow
              key={getResultKey(result)}
              result={result}
              origin={origin}
              onSelect={submitPlace}
            />
          ))}
        </ListGroup>
      )}
      {match === 'none' && (
        <Card role="alert">
          <Notice
            icon="search"
            tone={hasResults ? 'neutral' : 'stale'}
            title={noMatchTitle}
            message={t('common.canadaOnly')}
          />
        </Card>
      )}
      {match === 'partial' && (
        <AppText variant="caption" style={styles.footnote}>
          {t('common.canadaOnly')}
        </AppText>
      )}
      <DropPinCard />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ footnote: { textAlign: 'center' } });
