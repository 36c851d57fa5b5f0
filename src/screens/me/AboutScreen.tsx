import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { CloverMark, Icon, IconTile, ListGroup, ListRow, Text } from '../../components/ui';
import { useOpenUrl } from '../../components/useOpenUrl';
import { useAppServices } from '../../lib/appContext';
import { createStyles, radii, spacing } from '../../theme';

const STATEMENTS = [
  { key: 'noGambling', icon: 'shield-checkmark-outline' },
  { key: 'adults', icon: 'person-outline' },
  { key: 'stored', icon: 'server-outline' },
  { key: 'notStored', icon: 'eye-off-outline' },
] as const;

const LINKS = [
  { key: 'privacyPolicy', icon: 'lock-closed-outline' },
  { key: 'terms', icon: 'document-text-outline' },
  { key: 'support', icon: 'help-buoy-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { version } = useAppServices().config;

  return (
    <Screen>
      <StackHeader title={t('account.about.title')} />
      <ScrollContent>
        <View style={styles.identity}>
          <View style={styles.appIcon}>
            <CloverMark size={36} color="highlight" />
          </View>
          <View accessible style={styles.text}>
            <Text variant="heading">{t('common.appName')}</Text>
            <Text variant="caption" color="textTertiary">
              {t('account.about.version', { version })}
            </Text>
          </View>
        </View>
        <ListGroup>
          {STATEMENTS.map(({ key, icon }) => (
            <View key={key} style={styles.statement}>
              <View style={styles.statementHeading}>
                <IconTile icon={icon} />
                <Text role="heading" variant="cardTitle" style={styles.text}>
                  {t(`account.about.${key}Title`)}
                </Text>
              </View>
              <Text color="textSecondary">{t(`account.about.${key}Message`)}</Text>
            </View>
          ))}
        </ListGroup>
        <ConfiguredLinks />
      </ScrollContent>
    </Screen>
  );
}

function ConfiguredLinks() {
  const { t } = useTranslation();
  const { config } = useAppServices();
  const openUrl = useOpenUrl();
  const links = LINKS.flatMap((link) => {
    const url = config[`${link.key}Url`];
    return url === null ? [] : [{ ...link, url }];
  });
  if (links.length === 0) return null;

  return (
    <ListGroup>
      {links.map(({ key, icon, url }) => (
        <ListRow
          key={key}
          role="link"
          icon={icon}
          title={t(`account.about.${key}`)}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={() => openUrl(url)}
        />
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  appIcon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.appIconBackground,
  },
  text: { flex: 1 },
  statement: { gap: spacing.sm, paddingVertical: spacing.md },
  statementHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
