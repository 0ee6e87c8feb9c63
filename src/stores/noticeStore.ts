import { create } from 'zustand';

interface Notice {
  text: string;
  tone: 'ink' | 'success' | 'error';
}

interface Question {
  title: string;
  body?: string;
  /** Cancel is always offered after these. */
  answers: { label: string; destructive?: boolean; onPress: () => void }[];
}

interface NoticeState {
  /** The first is on screen. */
  notices: Notice[];
  question: Question | null;
}

export const useNoticeStore = create<NoticeState>(() => ({ notices: [], question: null }));

export function notify(text: string, tone: Notice['tone'] = 'ink'): void {
  const { notices } = useNoticeStore.getState();
  if (notices.some((notice) => notice.text === text)) return;
  useNoticeStore.setState({ notices: [...notices, { text, tone }] });
}

export function dismissNotice(): void {
  useNoticeStore.setState(({ notices }) => ({ notices: notices.slice(1) }));
}

export function withdrawNotices(texts: ReadonlySet<string>): void {
  useNoticeStore.setState(({ notices }) => ({
    notices: notices.filter(({ text }) => !texts.has(text)),
  }));
}

export function ask(question: Question): void {
  useNoticeStore.setState({ question });
}

export function closeQuestion(): void {
  useNoticeStore.setState({ question: null });
}
