import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { IconName, Tone } from '../../theme';

export interface ToastMessage {
  text: string;
  tone: Tone;
  icon: IconName;
  durationMs: number;
  retry?(): void;
}

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Question extends ConfirmOptions {
  answer(confirmed: boolean): void;
}

interface Feedback {
  toast: ToastMessage | null;
  question: Question | null;
  /** The ids of the open `FeedbackLayer`s, bottom first. */
  layers: string[];
  /** How many lists and records now show a saved copy. */
  staleViews: number;
}

export function createFeedbackStore(): StoreApi<Feedback> {
  return createStore<Feedback>(() => ({ toast: null, question: null, layers: [], staleViews: 0 }));
}

export const FeedbackContext = createContext<StoreApi<Feedback> | null>(null);

export function useFeedbackStore(): StoreApi<Feedback> {
  const store = useContext(FeedbackContext);
  if (!store) {
    throw new Error('Toasts and questions need a UiProvider above them.');
  }
  return store;
}
