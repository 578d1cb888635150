import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useRequired } from '../../context/useRequired';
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
  return useRequired(FeedbackContext, 'a UiProvider');
}
