import { createStore } from 'zustand/vanilla';

export interface Notice {
  tone: 'success' | 'error';
  title: string;
  message?: string;
}

interface NoticeState {
  /** Shown one at a time, oldest first. */
  notices: Notice[];
  showNotice(notice: Notice): void;
  dismissNotice(): void;
}

export function createNoticeStore() {
  return createStore<NoticeState>((set) => ({
    notices: [],
    showNotice: (notice) => set(({ notices }) => ({ notices: [...notices, notice] })),
    dismissNotice: () => set(({ notices }) => ({ notices: notices.slice(1) })),
  }));
}
