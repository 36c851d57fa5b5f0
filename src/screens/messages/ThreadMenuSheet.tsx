import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { InlineError, ListRow, Sheet } from '../../components/ui';
import { getErrorMessage } from '../../lib/api/errorMessage';
import type { Membership } from '../../lib/api/types';
import { useSetMessagesMuted, useThreads } from '../../lib/queries/threads';
import { useTheme } from '../../theme';
import { ReportForm, useReportForm } from './ReportForm';

interface Props {
  membership: Membership;
  isOpen: boolean;
  onClose: () => void;
}

/** The menu and the report form share one sheet, because iOS shows one modal at a time. */
export function ThreadMenuSheet({ membership, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  // The form outlives the sheet's content, so closing the sheet loses no text.
  const reportForm = useReportForm();
  const [isReporting, setIsReporting] = useState(false);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setIsReporting(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(isReporting ? 'messages.report.title' : 'messages.menu')}
      onClose={onClose}
    >
      {isReporting ? (
        <ReportForm form={reportForm} threadId={membership.threadId} onSent={onClose} />
      ) : (
        <MenuRows membership={membership} onClose={onClose} onReport={() => setIsReporting(true)} />
      )}
    </Sheet>
  );
}

function MenuRows({
  membership,
  onClose,
  onReport,
}: Omit<Props, 'isOpen'> & { onReport: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const setMuted = useSetMessagesMuted(membership);
  const isReported = useThreads().data?.find(({ id }) => id === membership.threadId)?.reported;
  const action = membership.messagesMuted ? 'unmute' : 'mute';

  return (
    <View>
      <ListRow
        icon={action === 'mute' ? 'notifications-off-outline' : 'notifications-outline'}
        title={t(`messages.${action}`)}
        subtitle={t(`messages.${action}Hint`)}
        aria-busy={setMuted.isPending}
        trailing={setMuted.isPending && <ActivityIndicator color={colors.brand} />}
        onPress={() => setMuted.mutate(action === 'mute', { onSuccess: onClose })}
      />
      <InlineError message={setMuted.error && getErrorMessage(t, setMuted.error)} />
      <ListRow
        icon="flag-outline"
        title={t('messages.report.title')}
        subtitle={t(isReported ? 'messages.report.reportedHint' : 'messages.report.hint')}
        isDestructive
        onPress={onReport}
      />
    </View>
  );
}
