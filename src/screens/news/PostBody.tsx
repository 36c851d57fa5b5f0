import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkedText } from '../../components/LinkedText';
import { Icon, Text, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

const COLLAPSED_LINE_COUNT = 4;

/** A longer body takes more than `COLLAPSED_LINE_COUNT` lines on the widest phone. */
const MAX_SHORT_BODY_LENGTH = 280;

/** A collapsed body has no blank lines, which could leave the ellipsis on a line of its own. */
function removeBlankLines(body: string): string {
  return body.replace(/\n\s*\n/g, '\n');
}

function isLongBody(body: string): boolean {
  const text = removeBlankLines(body);
  return text.length > MAX_SHORT_BODY_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT + 2;
}

interface Props {
  body: string;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function PostBody({ body, isExpanded, onExpandedChange }: Props) {
  const { t } = useTranslation();
  if (!isLongBody(body)) return <LinkedText text={body} color="textSecondary" />;

  return (
    <>
      <LinkedText
        text={isExpanded ? body : removeBlankLines(body)}
        color="textSecondary"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onExpandedChange(!isExpanded)}
        style={styles.toggle}
      >
        <Text weight="semibold" color="brand">
          {t(isExpanded ? 'news.showLess' : 'news.readMore')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="brand" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginVertical: -10,
  },
});
