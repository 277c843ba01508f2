import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import { useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { getErrorMessage } from '../i18n/error-messages';

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Its error messages are shown as they are, so build it with t. */
  schema: ZodType<Output>;
  /** Receives the parsed values. What it throws becomes submitError, and the input stays. */
  onSubmit: (output: Output) => Promise<unknown> | void;
}

export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>) {
  const [submitError, setSubmitError] = useState<string>();
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validate(values) {
      const issues = schema.safeParse(values).error?.issues ?? [];
      // From the right, so that a field's first issue is the one that remains.
      return issues.reduceRight<FormikErrors<Values>>(
        (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
        {},
      );
    },
    async onSubmit(values) {
      setSubmitError(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setSubmitError(getErrorMessage(error));
      }
    },
  });

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    await formik.submitForm();
    isSubmittingRef.current = false;
  }

  /** Returns the error at path, such as "guardians.0.phone", once the form has been submitted. */
  function getFieldError(path: string): string | undefined {
    const error: unknown = getIn(formik.errors, path);
    return formik.submitCount > 0 && typeof error === 'string'
      ? error
      : undefined;
  }

  /** Returns the value, onChange and error props that every input in the kit takes. */
  function bindField<Name extends keyof Values & string>(name: Name) {
    return {
      value: formik.values[name],
      onChange: (value: Values[Name]) => {
        formik.setFieldValue(name, value);
      },
      error: getFieldError(name),
    };
  }

  return {
    values: formik.values,
    setFieldValue: formik.setFieldValue,
    setFieldError: formik.setFieldError,
    resetForm: formik.resetForm,
    isSubmitting: formik.isSubmitting,
    // False during onSubmit, so that it can leave the screen without a question.
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    submitError,
    submit,
    bindField,
    getFieldError,
  };
}
