import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Confirmation, Sheet, Text } from '../../components/ui';
import { getErrorCodeMessage } from '../../lib/api/errorMessage';
import { useShowNotice } from '../../lib/appContext';
import { useSession } from '../../lib/session/sessionContext';
import type { QueueEntry } from '../../lib/write-queue/types';
import { spacing } from '../../theme';

/** Why the server refused a message, with Retry and Delete. */
export function FailedMessageActions({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  const { writeQueue } = useSession();
  const showNotice = useShowNotice();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  function showStorageError() {
    setIsConfirmationOpen(false);
    showNotice({ tone: 'error', title: t('errors.storageFailed') });
  }

  return (
    <View style={styles.container}>
      <Text variant="caption" color="error" align="right">
        {getErrorCodeMessage(t, entry.errorCode)}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('messages.delete')}
          icon="trash-outline"
          variant="text"
          onPress={() => setIsConfirmationOpen(true)}
        />
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="text"
          onPress={() => writeQueue.retry(entry.id).catch(showStorageError)}
        />
      </View>
      <Sheet
        isOpen={isConfirmationOpen}
        title={t('messages.deleteTitle')}
        onClose={() => setIsConfirmationOpen(false)}
      >
        <Confirmation
          message={t('messages.deleteMessage')}
          confirmLabel={t('messages.deleteConfirm')}
          onConfirm={() => writeQueue.remove(entry.id).catch(showStorageError)}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 6 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -spacing.md,
  },
});
