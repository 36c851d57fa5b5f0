import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { InlineError, ListGroup, ListRow, Sheet } from '../../components/ui';
import { useDataExport, useDeleteAccount, useSignOut } from '../../lib/queries/account';
import { useQueueEntries } from '../../lib/session/sessionContext';
import { useTheme } from '../../theme';
import { MutationConfirmation } from './MutationConfirmation';

/** Download my data, Sign out and Delete account. */
export function AccountActions() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dataExport = useDataExport();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="download-outline"
          title={t('account.export.title')}
          aria-busy={dataExport.isPending}
          trailing={
            dataExport.isPending ? (
              <ActivityIndicator color={colors.brand} aria-hidden />
            ) : undefined
          }
          onPress={dataExport.exportData}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title={t('account.deletion.action')}
          isDestructive
          onPress={() => setOpenSheet('deletion')}
        />
      </ListGroup>
      <Sheet
        isOpen={openSheet === 'signOut'}
        title={t('account.signOut.title')}
        onClose={closeSheet}
      >
        <SignOutConfirmation onClose={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'deletion'}
        title={t('account.deletion.title')}
        onClose={closeSheet}
      >
        <DeletionConfirmation onClose={closeSheet} />
      </Sheet>
    </>
  );
}

function SignOutConfirmation({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useQueueEntries().length;
  const hasUnsentWrites = unsentCount > 0;
  return (
    <>
      {hasUnsentWrites && (
        <InlineError message={t('account.signOut.unsentWarning', { count: unsentCount })} />
      )}
      <MutationConfirmation
        mutation={signOut}
        message={t('account.signOut.message')}
        confirmLabel={t(
          hasUnsentWrites ? 'account.signOut.confirmAnyway' : 'account.signOut.action',
        )}
        onClose={onClose}
      />
    </>
  );
}

function DeletionConfirmation({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <MutationConfirmation
      mutation={useDeleteAccount()}
      message={t('account.deletion.message')}
      confirmLabel={t('account.deletion.confirm')}
      onClose={onClose}
    />
  );
}
