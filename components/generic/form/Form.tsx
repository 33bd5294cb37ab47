import {
  Formik,
  useFormikContext,
  type FormikConfig,
  type FormikHelpers,
} from 'formik';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {Button, type ButtonProps} from '../Button';
import {Notice} from '../Notice';
import {showFailure, validateWith} from './validation';

interface Props<Values, Schema extends z.ZodType> extends Omit<
  FormikConfig<Values>,
  'onSubmit'
> {
  schema: Schema;
  /** Gets the parsed values. What it throws is shown in the form. */
  onSubmit(parsed: z.output<Schema>, form: FormikHelpers<Values>): unknown;
}

export function Form<Values extends object, Schema extends z.ZodType>(
  props: Props<Values, Schema>,
) {
  const {schema, onSubmit, children, ...formik} = props;
  return (
    <Formik<Values>
      validate={validateWith(schema)}
      // Validating on blur would wipe the server's refusal off a field.
      validateOnBlur={false}
      {...formik}
      onSubmit={async (values, form) => {
        form.setStatus(undefined);
        try {
          await onSubmit(schema.parse(values), form);
        } catch (error) {
          showFailure(error, values, form);
        }
      }}>
      {/* Formik itself takes only one child. */}
      {typeof children === 'function' ? children : <>{children}</>}
    </Formik>
  );
}

/** The failure of the last submit, when it belongs to no field. */
export function FormError() {
  const {status} = useFormikContext();
  return typeof status === 'string' ? (
    <Notice tone="danger" message={status} />
  ) : null;
}

/** The form's main button, with `FormError` above it. */
export function SubmitButton(props: Partial<ButtonProps>) {
  const {t} = useTranslation();
  const {submitForm, isSubmitting} = useFormikContext();
  return (
    <>
      <FormError />
      <Button
        label={t('common.save')}
        busy={isSubmitting}
        onPress={submitForm}
        {...props}
      />
    </>
  );
}
