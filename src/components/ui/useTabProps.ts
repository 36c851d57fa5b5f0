import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Returns the function that gives the accessibility props of the tab at `index`. */
export function useTabProps(tabCount: number, selectedIndex: number) {
  const { t } = useTranslation();
  return (index: number) =>
    ({
      role: 'tab',
      'aria-selected': index === selectedIndex,
      // React Native maps this role to no iOS trait, so VoiceOver would read a tab as plain text.
      'aria-valuetext':
        Platform.OS === 'ios'
          ? t('common.tabPosition', { number: index + 1, tabCount })
          : undefined,
    }) as const;
}
