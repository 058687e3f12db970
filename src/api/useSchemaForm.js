import {useForm} from 'react-hook-form';
import {parseInput} from '../../rules/input/parse.js';

const asFormErrors = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([name, refusal]) => [
      name.split('.')[0],
      {type: refusal.code, types: refusal},
    ]),
  );

// A react-hook-form form checked by the schema that the server uses.
export default function useSchemaForm(schema, defaultValues) {
  const form = useForm({
    defaultValues,
    resolver(input) {
      try {
        return {values: parseInput(schema, input), errors: {}};
      } catch (refusal) {
        return {values: {}, errors: asFormErrors(refusal.fields)};
      }
    },
  });
  return form;
}
