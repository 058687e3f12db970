import {REFUSALS, Refusal} from '../refusals/index.js';

const TOO_BIG = {string: 'input_too_long', array: 'input_too_many'};

// A schema words its own refusal by giving a refusal code as the message.
function reasonFor(issue) {
  if (Object.hasOwn(REFUSALS, issue.message)) {
    return {code: issue.message, ...issue.params};
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return {code: 'input_missing'};
  }
  switch (issue.code) {
    case 'too_big':
      return {
        code: TOO_BIG[issue.origin] ?? 'input_too_high',
        limit: issue.maximum,
      };
    case 'too_small':
      if (issue.origin === 'number') {
        return {code: 'input_too_low', limit: issue.minimum};
      }
      return {code: issue.input.length ? 'input_invalid' : 'input_missing'};
    case 'invalid_value':
      return {code: 'input_not_listed', choices: issue.values.join(', ')};
    default:
      return {
        code: issue.expected === 'int' ? 'input_not_whole' : 'input_invalid',
      };
  }
}

// Returns the clean value, or throws a Refusal that names the first bad field.
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields = {};
  // Only a failed parse pays for keeping each issue's input.
  for (const issue of schema.safeParse(input, {reportInput: true}).error
    .issues) {
    const field =
      issue.path.filter(step => typeof step === 'string').join('.') || 'input';
    const {code, ...params} = reasonFor(issue);
    fields[field] ??= {code, params: {field, ...params}};
  }
  const [first] = Object.values(fields);
  throw new Refusal(first.code, first.params, fields);
}
