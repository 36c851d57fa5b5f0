import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../lib/api/apiError';
import { getErrorMessage } from '../lib/api/errorMessage';
import type { QueryState } from '../lib/queries/queryState';
import { useIsOffline } from '../lib/session/sessionContext';
import { CardListSkeleton } from './CardListSkeleton';
import { LoadingState } from './LoadingState';
import { ScrollContent } from './ScrollContent';
import { StatusBanner } from './StatusBanner';
import { Button, StateMessage } from './ui';

interface Props<Data> {
  query: QueryState<Data>;
  /** Placeholder shapes in the layout of the content. */
  skeleton?: ReactNode;
  /** For a screen with a gradient background. */
  isOnGradient?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh, or else its loading, offline or error state. */
export function QueryContent<Data>({
  query,
  skeleton = <CardListSkeleton />,
  isOnGradient = false,
  children,
}: Props<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (query.data !== undefined) {
    return (
      <>
        <StatusBanner query={query} isOnGradient={isOnGradient} />
        {children(query.data)}
      </>
    );
  }
  if (!isOffline && query.error === null)
    return <LoadingState isOnGradient={isOnGradient}>{skeleton}</LoadingState>;

  const hasNoResponse =
    isOffline || (query.error instanceof ApiError && query.error.status === null);
  const errorTone = hasNoResponse ? 'warning' : 'error';
  return (
    <ScrollContent>
      <StateMessage
        icon={hasNoResponse ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone={isOnGradient ? 'onGradient' : errorTone}
        title={t(hasNoResponse ? 'common.offlineTitle' : 'common.loadFailedTitle')}
        message={hasNoResponse ? t('common.offlineMessage') : getErrorMessage(t, query.error)}
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="secondary"
          isLoading={query.isFetching}
          onPress={() => query.refetch()}
        />
      </StateMessage>
    </ScrollContent>
  );
}
