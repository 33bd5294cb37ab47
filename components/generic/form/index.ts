export {ChoiceField} from './ChoiceField';
export {DateField} from './DateField';
export {DiscardGuard, useDiscardGuard} from './DiscardGuard';
export {Field, useFormField} from './Field';
export {Form, FormError, SubmitButton} from './Form';
export {NumberField, PasswordField, TextField} from './TextField';
export {formErrors, showFailure, validateWith} from './validation';
