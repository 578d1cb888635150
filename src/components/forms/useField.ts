import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readMessage } from '../../domain/errors/validation';
import { describeProblem } from '../../i18n/describeProblem';
import { useFeedbackStore } from '../feedback/feedbackStore';

/** Ties an input to a form that holds `Values` and whose schema turns them into `Output`. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form's field, with its error in the user's language. */
export function useField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ControllerRenderProps<Values> & { error?: string } {
  const { t } = useTranslation();
  const feedback = useFeedbackStore();
  const { field, fieldState } = useController(props);
  const message = fieldState.error?.message;

  function onChange(value: unknown): void {
    // A failed save's retry would send what the form held before this edit.
    if (feedback.getState().toast?.retry) {
      feedback.setState({ toast: null });
    }
    field.onChange(value);
  }

  return { ...field, onChange, error: message && describeProblem(t, readMessage(message)) };
}
