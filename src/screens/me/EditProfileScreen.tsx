import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProfileForm, useProfileForm } from '../../components/ProfileForm';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { Card, Confirmation, ListGroup, ListRow, Sheet } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { useShowNotice } from '../../lib/appContext';
import { useMe } from '../../lib/queries/me';
import type { ScreenProps } from '../../lib/routes';
import { spacing } from '../../theme';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const { formatDate } = useFormatters();
  const { birthDate } = useMe().profile;
  const form = useProfileForm();
  const { isDirty } = form.formState;
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const keepEditing = () => setBlockedAction(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // Going back waits for the render in which `isSaved` has lifted the block.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function handleSaved() {
    showNotice({ tone: 'success', title: t('account.profile.saved') });
    setIsSaved(true);
  }

  return (
    <Screen>
      <StackHeader title={t('account.editProfile')} />
      <ScrollContent>
        <Card style={styles.card}>
          <ProfileForm form={form} submitLabel={t('common.save')} onSaved={handleSaved} />
        </Card>
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            title={t('onboarding.birthDate')}
            subtitle={t('account.profile.birthDate', {
              date: formatDate(parseISO(birthDate), 'dayMonthYear'),
            })}
          />
        </ListGroup>
      </ScrollContent>
      <Sheet
        isOpen={blockedAction !== null}
        title={t('account.profile.discardTitle')}
        onClose={keepEditing}
      >
        <Confirmation
          message={t('account.profile.discardMessage')}
          confirmLabel={t('account.profile.discard')}
          onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
          onCancel={keepEditing}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, padding: spacing.xl } });
