import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isNotFound } from '@/api/errors';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { RecordSkeleton } from './Skeleton';

type Props<Data> = {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** The title until the data has loaded. */
  title: string;
  skeleton?: ReactNode;
  notFoundMessage?: string;
  /** Renders the loaded screen, with its own `Screen`. */
  children: (data: Data) => ReactNode;
};

/** Shows the loading and error states of a screen about one record. Cached data outlives a failed refresh. */
export function QueryScreen<Data>({
  query,
  title,
  skeleton = <RecordSkeleton />,
  notFoundMessage,
  children,
}: Props<Data>) {
  const navigation = useNavigation();

  if (query.currentData !== undefined && !isNotFound(query.error)) return children(query.currentData);
  return (
    <Screen title={title}>
      {query.error && !query.isFetching ? (
        <ErrorState
          error={query.error}
          onRetry={query.refetch}
          onBack={navigation.goBack}
          notFoundMessage={notFoundMessage}
        />
      ) : (
        skeleton
      )}
    </Screen>
  );
}
