import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { ListGroup, RadioRow, SectionLabel, Text, useIsTextLarge } from '../../components/ui';
import type { Language } from '../../i18n/language';
import { useAppServices, usePreference } from '../../lib/appContext';
import { createStyles } from '../../theme';

const LANGUAGES = ['system', 'en', 'nb'] as const;

const APPEARANCES = [
  { value: 'system', icon: 'contrast-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function PreferencesScreen() {
  const { t } = useTranslation();
  const { preferences } = useAppServices();
  const language = usePreference('language');
  const appearance = usePreference('appearance');
  const isTextLarge = useIsTextLarge();

  return (
    <Screen>
      <StackHeader title={t('account.preferences.title')} />
      <ScrollContent>
        <RadioGroup label={t('account.preferences.language')}>
          {LANGUAGES.map((value) => (
            <RadioRow
              key={value}
              icon={value === 'system' ? 'phone-portrait-outline' : undefined}
              leading={
                value !== 'system' && !isTextLarge ? <LanguageTile language={value} /> : undefined
              }
              title={t(`account.preferences.languages.${value}`)}
              isSelected={value === language}
              onPress={() => preferences.setState({ language: value })}
            />
          ))}
        </RadioGroup>
        <RadioGroup label={t('account.preferences.appearance')}>
          {APPEARANCES.map(({ value, icon }) => (
            <RadioRow
              key={value}
              icon={icon}
              title={t(`account.preferences.appearances.${value}`)}
              subtitle={
                value === 'system' ? t('account.preferences.systemAppearanceHint') : undefined
              }
              isSelected={value === appearance}
              onPress={() => preferences.setState({ appearance: value })}
            />
          ))}
        </RadioGroup>
      </ScrollContent>
    </Screen>
  );
}

function RadioGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <>
      <SectionLabel label={label} />
      <View role="radiogroup" aria-label={label}>
        <ListGroup>{children}</ListGroup>
      </View>
    </>
  );
}

/** A language's code, in the shape of an `IconTile`. */
function LanguageTile({ language }: { language: Language }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="caption" weight="bold" color="brand" allowFontScaling={false}>
        {language.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.brandContainer,
  },
}));
