import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Problem } from '../../domain/errors/AppError';
import { describeProblem } from '../../i18n/describeProblem';
import { type ToastMessage, useFeedbackStore } from './feedbackStore';

const KINDS = {
  success: { tone: 'positive', icon: 'check-circle-outline', durationMs: 3000 },
  info: { tone: 'info', icon: 'information-outline', durationMs: 6000 },
  failure: { tone: 'negative', icon: 'alert-circle-outline', durationMs: 10_000 },
} as const;

interface Toast {
  success(text: string): void;
  info(text: string): void;
  failure(problem: Problem, retry?: () => void): void;
}

export function useToast(): Toast {
  const { t } = useTranslation();
  const store = useFeedbackStore();
  return useMemo<Toast>(() => {
    function show(toast: ToastMessage): void {
      store.setState({ toast });
      AccessibilityInfo.announceForAccessibility(toast.text);
    }
    return {
      success: text => show({ ...KINDS.success, text }),
      info: text => show({ ...KINDS.info, text }),
      failure: (problem, retry) =>
        show({ ...KINDS.failure, text: describeProblem(t, problem), retry }),
    };
  }, [store, t]);
}
