import {Refusal} from '../../rules/refusals/index.js';

export const MAX_BODY_BYTES = 100 * 1024;

// Clients label an empty body in many ways, and none of them is an error.
export function readJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  const refuse = (_request, _text, done) => done(new Refusal('json_expected'));
  const unlessEmpty = parse => (request, text, done) =>
    text ? parse(request, text, done) : done(null, undefined);
  const asText = {parseAs: 'string'};
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', asText, unlessEmpty(parseJson));
  app.addContentTypeParser('*', asText, unlessEmpty(refuse));
}
