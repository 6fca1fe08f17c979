import { createStore } from '../utils/store';
import { reportError } from './crashReports';
import { ApiError, errorText } from './errors';
import { i18n } from './i18n';

export type Toast = {
  message: string;
  tone?: 'plain' | 'error';
  action?: { label: string; onPress: () => void; isUndo?: boolean };
  /** Runs when the toast leaves without its action being taken: the moment to make a deletion final. */
  onExpire?: () => void;
};

export type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** A second way on, between confirming and cancelling. */
  otherLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Choice = 'confirm' | 'other' | 'cancel';

const TOAST_MS = 3500;
const TOAST_WITH_ACTION_MS = 6000;

export const toastStore = createStore<Toast | null>(null);
export const questionStore = createStore<(Question & { answer: (choice: Choice) => void }) | null>(null);

let toastTimer: ReturnType<typeof setTimeout> | undefined;

function takeToast() {
  const toast = toastStore.get();
  clearTimeout(toastTimer);
  toastStore.set(null);
  return toast;
}

export const expireToast = () => takeToast()?.onExpire?.();

export const takeToastAction = () => takeToast()?.action?.onPress();

export function showToast(toast: Toast) {
  expireToast();
  toastStore.set(toast);
  toastTimer = setTimeout(
    expireToast,
    toast.action || toast.tone === 'error' ? TOAST_WITH_ACTION_MS : TOAST_MS,
  );
}

export const undoAction = (onPress: () => void) => ({ label: i18n.t('actions.undo'), onPress, isUndo: true });

export function showError(error: unknown) {
  if (!(error instanceof ApiError)) reportError(error);
  showToast({ message: errorText(error), tone: 'error' });
}

/** Asks in a dialog of the app's own, because `Alert.alert` does nothing in a browser. */
export function choose(question: Question): Promise<Choice> {
  questionStore.get()?.answer('cancel');
  return new Promise((resolve) => {
    const answer = (choice: Choice) => {
      questionStore.set(null);
      resolve(choice);
    };
    questionStore.set({ ...question, answer });
  });
}

export const confirm = async (question: Question) => (await choose(question)) === 'confirm';

export const confirmDeletion = (title: string, message?: string) =>
  confirm({ title, message, confirmLabel: i18n.t('actions.delete'), destructive: true });
