import { useTranslation } from 'react-i18next';

import { Confirmation, Sheet } from '../../components/ui';
import { useAdapters, useShowNotice } from '../../lib/appContext';

export function LocationDeniedSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { systemApps } = useAdapters();
  const showNotice = useShowNotice();

  function openSettings() {
    onClose();
    systemApps
      .openSettings()
      .catch(() => showNotice({ tone: 'error', title: t('errors.unknown') }));
  }

  return (
    <Sheet isOpen={isOpen} title={t('finder.locationDeniedTitle')} onClose={onClose}>
      <Confirmation
        message={t('finder.locationDeniedMessage')}
        confirmLabel={t('finder.openSettings')}
        isDestructive={false}
        onConfirm={openSettings}
        onCancel={onClose}
      />
    </Sheet>
  );
}
