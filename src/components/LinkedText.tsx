import { useMemo, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { splitAtLinks } from '../lib/links';
import type { ColorName } from '../theme';
import { Text } from './ui';
import { useOpenUrl } from './useOpenUrl';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  linkColor?: ColorName;
}

/** Plain text whose `https` links open in the browser. */
export function LinkedText({ text, linkColor = 'brand', ...textProps }: Props) {
  const openUrl = useOpenUrl();
  const segments = useMemo(() => splitAtLinks(text), [text]);

  function openLink(url: string) {
    // Android matches a scheme in lowercase only, and keyboards capitalize a first letter.
    openUrl(url.replace(/^https/i, 'https'));
  }

  return (
    <Text {...textProps}>
      {segments.map((segment, index) =>
        segment.isLink ? (
          <Text
            key={index}
            role="link"
            variant={textProps.variant}
            color={linkColor}
            onPress={() => openLink(segment.text)}
            style={styles.link}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
