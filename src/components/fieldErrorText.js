import {errorText} from '../api/errorText';

// Words a useSchemaForm error with the label that the user sees.
export function fieldErrorText(error, label) {
  return (
    error &&
    errorText({...error.types, params: {...error.types.params, field: label}})
  );
}
