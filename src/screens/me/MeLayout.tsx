import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Avatar, IconButton } from '../../components/ui';
import { useContentInsets } from '../../components/useContentInsets';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useMe } from '../../lib/queries/me';
import { createStyles, spacing } from '../../theme';

/** How far the first card reaches into the header. */
const CARD_OVERLAP = 36;

interface Props {
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** The member's name on the gradient, and content that scrolls over the gradient's lower edge. */
export function MeLayout({ onRefresh, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const contentInsets = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh, CARD_OVERLAP);
  const { displayName, nickname } = useMe().profile;
  const name = displayName ?? '';

  return (
    <Screen>
      <Header
        title={name}
        subtitle={nickname === null ? undefined : t('account.quotedNickname', { nickname })}
        leading={<Avatar name={name} size={56} variant="onGradient" />}
        trailing={
          <IconButton
            icon="pencil"
            label={t('account.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      >
        <View style={styles.headerExtension} />
      </Header>
      <View style={styles.body}>
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[contentInsets, styles.content]}
        >
          <View style={styles.backdrop} />
          {children}
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  headerExtension: { height: CARD_OVERLAP },
  body: { flex: 1, marginTop: -CARD_OVERLAP - spacing.md },
  content: { gap: spacing.md, paddingTop: 0 },
  backdrop: {
    position: 'absolute',
    top: CARD_OVERLAP + spacing.md,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.background,
  },
}));
