import { useTranslation } from 'react-i18next';

import { useShowNotice } from '../appContext';
import { useSession } from '../session/sessionContext';
import type { Write } from '../write-queue/types';

/** Returns a function that queues a write. It tells the member, and resolves false, if it cannot. */
export function useEnqueueWrite(): (write: Write) => Promise<boolean> {
  const { t } = useTranslation();
  const { writeQueue } = useSession();
  const showNotice = useShowNotice();

  return async (write) => {
    try {
      await writeQueue.enqueue(write);
      return true;
    } catch {
      const title = t(`common.writeRefused.${write.kind}`);
      showNotice({ tone: 'error', title, message: t('errors.storageFailed') });
      return false;
    }
  };
}
