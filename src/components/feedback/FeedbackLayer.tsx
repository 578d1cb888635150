import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConfirmDialog } from './ConfirmDialog';
import { useFeedbackStore } from './feedbackStore';
import { ToastHost } from './ToastHost';

interface FeedbackLayerProps {
  backgroundColor: string;
  children: ReactNode;
}

/**
 * Draws the toast and the question over its children. A native modal covers all that is under it,
 * so the app and each open sheet have a layer, and only the topmost one draws.
 */
export function FeedbackLayer({ backgroundColor, children }: FeedbackLayerProps): ReactElement {
  const id = useId();
  const store = useFeedbackStore();
  const isTopmost = useStore(store, state => state.layers.at(-1) === id);
  const question = useStore(store, state => (isTopmost ? state.question : null));

  useEffect(() => {
    store.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () => store.setState(({ layers }) => ({ layers: layers.filter(other => other !== id) }));
  }, [store, id]);

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <View aria-hidden={question !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {question && <ConfirmDialog {...question} />}
      {isTopmost && <ToastHost />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
