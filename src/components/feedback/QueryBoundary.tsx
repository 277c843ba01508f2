import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { getErrorCode } from '../../utils/api-errors';
import { ErrorState } from './ErrorState';

const LOST_ACCESS_CODES = ['not_found', 'forbidden'];

interface QueryBoundaryProps<Data> {
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  skeleton: ReactNode;
  /** Pads the skeleton and the error, in a screen with isScrollable={false}. */
  isPadded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the query's data, also while a refetch fails, and otherwise its skeleton or error. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  isPadded,
  children,
}: QueryBoundaryProps<Data>) {
  const { tw } = useTheme();
  const { currentData, error, isFetching, refetch } = query;
  if (
    currentData !== undefined &&
    !LOST_ACCESS_CODES.includes(getErrorCode(error) ?? '')
  ) {
    return children(currentData);
  }
  return (
    <View style={tw.style('grow', isPadded && 'flex-1 overflow-hidden px-5')}>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        skeleton
      )}
    </View>
  );
}
