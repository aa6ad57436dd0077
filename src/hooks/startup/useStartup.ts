import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useJournalStore } from '@hooks/useJournalStore';
import type { JournalStore } from '@store/journalStore';
import { FONT_FILES } from '@styles/typography';

import { useSplashScreenDismissal } from './useSplashScreenDismissal';

/** Loads the fonts and the journal. The status stays `loading` until both have settled. */
export function useStartup(): JournalStore['status'] {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...MaterialCommunityIcons.font });
  const journalStatus = useJournalStore(state => state.status);
  const loadJournal = useJournalStore(state => state.loadJournal);
  // A font that fails to load must not keep the journal closed: the system font replaces it.
  const status = areFontsLoaded || fontError ? journalStatus : 'loading';

  useEffect(() => {
    void loadJournal();
  }, [loadJournal]);
  useSplashScreenDismissal(status !== 'loading');

  return status;
}
