import {errorText} from '../api/errorText';

// Words a refusal of one field with the label that the user sees.
export const fieldErrorText = (refusal, label) =>
  refusal && errorText({...refusal, params: {...refusal.params, field: label}});
