/** For a form's `setValue`. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };
