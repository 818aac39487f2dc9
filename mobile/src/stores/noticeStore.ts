import { create } from 'zustand';

export interface Notice {
  text: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useNoticeStore = create<{ latest?: Notice }>(() => ({}));

/** Shows a passing toast. */
export function showNotice(text: string, options?: Omit<Notice, 'text'>): void {
  useNoticeStore.setState({ latest: { text, ...options } });
}

/** Takes the toast away, as when its action no longer applies. */
export const hideNotice = (): void => useNoticeStore.setState({ latest: undefined });
