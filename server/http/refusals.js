import {Refusal, refusalText} from '../../rules/refusals/index.js';

function asRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.statusCode === 413) {
    return new Refusal('too_large');
  }
  return error.statusCode < 500
    ? new Refusal('unreadable_request', {cause: error.message})
    : new Refusal('server_fault');
}

export function answerWithRefusal(error, request, reply) {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) {
    request.log.error(error);
  }
  const {code, params, fields, status} = refusal;
  const language = request.headers['accept-language']?.startsWith('pt')
    ? 'pt'
    : 'en';
  return reply
    .code(status)
    .send({code, message: refusalText(refusal, language), params, fields});
}
