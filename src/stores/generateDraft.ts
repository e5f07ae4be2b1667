import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { meQuery } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { useSessionStore } from '@/api/session';
import { EMPTY_GENERATE_FORM, type GenerateFormValues } from '@/lib/generateForm';
import { normalizeText } from '@/lib/text';

interface DraftState {
  draft: GenerateFormValues;
  isRestored: boolean;
}

const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({ draft: EMPTY_GENERATE_FORM, isRestored: false }), {
    name: 'generateDraft',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ draft }) => ({ draft }),
    // The callback also runs when the stored draft is unreadable; the form then starts empty.
    onRehydrateStorage: () => (): void => void useDraftStore.setState({ isRestored: true }),
  }),
);

/** The draft of an expired session. It stays in memory until the next sign-in. */
let expiredDraft: { userId: string; draft: GenerateFormValues } | undefined;

// Unlike an `onSessionEnd` listener, this runs before the cached user is removed.
useSessionStore.subscribe(({ token, hasExpired }) => {
  const userId = queryClient.getQueryData(meQuery.queryKey)?.id;
  if (token === null) {
    expiredDraft = hasExpired && userId ? { userId, draft: getDraft() } : undefined;
    saveDraft(EMPTY_GENERATE_FORM);
  } else if (expiredDraft) {
    if (expiredDraft.userId === userId) saveDraft(expiredDraft.draft);
    expiredDraft = undefined;
  }
});

/** Reports whether `getDraft` returns the draft that was stored before the app started. */
export function useIsDraftRestored(): boolean {
  return useDraftStore((state) => state.isRestored);
}

export function getDraft(): GenerateFormValues {
  return useDraftStore.getState().draft;
}

export function saveDraft(draft: GenerateFormValues): void {
  useDraftStore.setState({ draft });
}

/** Clears the draft if its title is `generatedTitle`. The platform and style stay for next time. */
export function clearGeneratedDraft(generatedTitle: string): void {
  const draft = getDraft();
  if (normalizeText(draft.title) === generatedTitle) {
    saveDraft({ ...draft, title: '', prompt: '', elementIds: null });
  }
}
