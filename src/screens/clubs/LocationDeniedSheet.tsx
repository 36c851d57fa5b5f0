import { useTranslation } from 'react-i18next';

import { Confirmation, Sheet } from '../../components/ui';
import { useOpenSettings } from '../../lib/useOpenSettings';

export function LocationDeniedSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();

  return (
    <Sheet isOpen={isOpen} title={t('finder.locationDeniedTitle')} onClose={onClose}>
      <Confirmation
        message={t('finder.locationDeniedMessage')}
        confirmLabel={t('common.openSettings')}
        isDestructive={false}
        onConfirm={() => {
          onClose();
          openSettings();
        }}
        onCancel={onClose}
      />
    </Sheet>
  );
}
