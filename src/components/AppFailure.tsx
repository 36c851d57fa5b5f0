import { useTranslation } from 'react-i18next';

import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Button, StateMessage } from './ui';

/** Replaces the whole app when it cannot run. */
export function AppFailure({ message, onRetry }: { message: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('common.appName')} />
      <ScrollContent>
        <StateMessage
          icon="alert-circle-outline"
          tone="error"
          title={t('common.crashTitle')}
          message={message}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </StateMessage>
      </ScrollContent>
    </Screen>
  );
}
