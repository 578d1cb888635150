import { type ReactElement, useEffect, useRef } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useStore } from 'zustand';
import { useFeedbackStore } from './feedbackStore';
import { ToastCard } from './ToastCard';

/** The toast lives in the store, so that it outlasts the sheet in which it first showed. */
export function ToastHost(): ReactElement | null {
  const store = useFeedbackStore();
  const toast = useStore(store, state => state.toast);
  const flash = useRef<FlashMessage>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    flash.current?.showMessage({ message: toast.text });
    const timer = setTimeout(() => store.setState({ toast: null }), toast.durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return (
    toast && (
      <FlashMessage
        ref={flash}
        position="top"
        autoHide={false}
        canRegisterAsDefault={false}
        MessageComponent={ToastCard}
      />
    )
  );
}
