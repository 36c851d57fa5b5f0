import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { Text } from '../../components/ui';
import { createStyles, spacing, useTheme } from '../../theme';

export const INVITE_CODE_LENGTH = 8;

/** Drops the spaces and hyphens of a pasted code. It keeps the case, as Android keyboards need. */
export function cleanInviteCode(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '').slice(0, INVITE_CODE_LENGTH);
}

interface Props {
  value: string;
  isInvalid: boolean;
  onChange(value: string): void;
  onSubmit(): void;
}

/** Draws one box per character under a single invisible input, so that typing and pasting work. */
export function InviteCodeInput({ value, isInvalid, onChange, onSubmit }: Props) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, INVITE_CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === INVITE_CODE_LENGTH / 2 && styles.secondHalf,
              isFocused && index === activeIndex && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="heading" allowFontScaling={false}>
              {value[index]?.toUpperCase()}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('clubs.inviteCode')}
        value={value}
        onChangeText={(text) => onChange(cleanInviteCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() => onSubmit()}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={scheme}
        keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
        returnKeyType="go"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  secondHalf: { marginLeft: spacing.sm },
  activeBox: { borderColor: colors.brand, backgroundColor: colors.brandContainer },
  invalidBox: { borderColor: colors.error },
  input: {
    position: 'absolute',
    inset: 0,
    // This also hides the caret. With `caretHidden`, Android would offer no Paste on a long press.
    // iOS sends no touches to a view with an opacity under 0.01.
    opacity: 0.02,
    color: colors.transparent,
    // The text ends inside the first box, so that a tap puts the caret after the last character.
    fontSize: 1,
  },
}));
