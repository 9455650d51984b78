import { useAction } from './useAction';
import type { FieldInputProps, FormField } from './useField';

export interface SingleFieldForm {
  /** errorMessage is the field's own error, or else the request's. */
  inputProps: FieldInputProps & { onSubmitEditing: () => void };
  hasChanges: boolean;
  isPending: boolean;
  hasFailed: boolean;
  submitForm: () => void;
}

export function useSingleFieldForm<Value>(
  field: FormField<Value>,
  submitValue: (value: Value) => Promise<unknown>,
): SingleFieldForm {
  const submission = useAction(submitValue, { isErrorInline: true });

  function submitForm(): void {
    const value = field.validateInput();
    if (value !== undefined) {
      submission.run(value);
    }
  }

  return {
    inputProps: {
      value: field.inputProps.value,
      errorMessage: field.inputProps.errorMessage ?? submission.errorMessage,
      onChangeText(text) {
        submission.clearError();
        field.inputProps.onChangeText(text);
      },
      onSubmitEditing: submitForm,
    },
    hasChanges: field.hasChanged,
    isPending: submission.isPending,
    hasFailed: submission.errorMessage !== undefined,
    submitForm,
  };
}
