import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { Button, Card, IconTile, InlineError, ListGroup, ListRow, Text } from '../../components/ui';
import { ApiError } from '../../lib/api/apiError';
import { getErrorMessage } from '../../lib/api/errorMessage';
import { useJoinClub } from '../../lib/queries/memberships';
import type { ScreenProps } from '../../lib/routes';
import { useSession } from '../../lib/session/sessionContext';
import { spacing } from '../../theme';
import { cleanInviteCode, INVITE_CODE_LENGTH, InviteCodeInput } from './InviteCodeInput';
import { useLockout } from './useLockout';

export function JoinClubScreen({ navigation, route }: ScreenProps<'JoinClub'>) {
  const { t } = useTranslation();
  const { code: linkedCode = '', isOnboarding = false } = route.params ?? {};
  const { localState } = useSession();
  const joinClub = useJoinClub();
  const lockout = useLockout();
  const form = useForm({
    values: { code: cleanInviteCode(linkedCode) },
    reValidateMode: 'onSubmit',
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        localState.setState({ isJoinStepPending: false }),
      ),
    [navigation, localState],
  );

  function showJoinError(error: Error) {
    if (error instanceof ApiError && error.code === 'too_many_attempts' && error.retryAfterSec) {
      lockout.startLockout(error.retryAfterSec);
    } else {
      form.setError('code', { message: getErrorMessage(t, error) });
    }
  }

  const submit = form.handleSubmit(({ code }) => {
    if (lockout.isLocked || joinClub.isPending) return;
    joinClub.mutate(code.toUpperCase(), {
      onSuccess: () => navigation.popTo('Home', { screen: 'Schedule' }),
      onError: showJoinError,
    });
  });

  const errorMessage = lockout.isLocked
    ? t('clubs.tooManyAttempts', { count: lockout.remainingMinutes })
    : form.formState.errors.code?.message;

  return (
    <Screen>
      <StackHeader
        overline={isOnboarding ? t('onboarding.step', { step: 3 }) : undefined}
        title={t('clubs.joinTitle')}
      />
      <ScrollContent>
        <Card style={styles.card}>
          <View style={styles.introduction}>
            <Text role="heading" variant="heading">
              {t('clubs.inviteCode')}
            </Text>
            <Text color="textSecondary">{t('clubs.inviteCodeHint')}</Text>
          </View>
          <Controller
            control={form.control}
            name="code"
            rules={{
              validate: (code) =>
                code.length === INVITE_CODE_LENGTH || t('clubs.inviteCodeIncomplete'),
            }}
            render={({ field }) => (
              <InviteCodeInput
                value={field.value}
                isInvalid={errorMessage !== undefined}
                onChange={(code) => {
                  form.clearErrors();
                  field.onChange(code);
                }}
                onSubmit={submit}
              />
            )}
          />
          <InlineError message={errorMessage} />
          <Button
            label={t('clubs.joinClub')}
            isLoading={joinClub.isPending}
            isDisabled={lockout.isLocked}
            onPress={submit}
          />
        </Card>
        <Text variant="overline" color="textTertiary" align="center" style={styles.alternative}>
          {t('clubs.noCode')}
        </Text>
        <ListGroup>
          <ListRow
            title={t('clubs.findOnMap')}
            subtitle={t('clubs.findOnMapHint')}
            leading={<IconTile icon="map-outline" size={48} />}
            onPress={() => navigation.navigate('ClubFinder')}
          />
        </ListGroup>
        {isOnboarding && (
          <Button label={t('common.notNow')} variant="text" onPress={() => navigation.goBack()} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  introduction: { gap: spacing.xs },
  alternative: { marginTop: spacing.sm },
});
