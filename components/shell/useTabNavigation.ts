import { type Href, useRouter, useSegments } from 'expo-router';
import { useState } from 'react';

interface TabNavigation {
  /** The visible tab, or the one beneath the visible stack screen. */
  activeTabName: string | undefined;
  openTab: (href: Href) => void;
}

export function useTabNavigation(): TabNavigation {
  const router = useRouter();
  const [, group, tabName = 'index']: string[] = useSegments();
  const isTabVisible = group === '(tabs)';
  const [activeTabName, setActiveTabName] = useState<string>();
  if (isTabVisible && tabName !== activeTabName) {
    setActiveTabName(tabName);
  }

  return {
    activeTabName,
    openTab: (href) => (isTabVisible ? router.navigate(href) : router.dismissTo(href)),
  };
}
