// A URL can hold a position or a one-time code, and an error can carry the
// request that caused it, so a log line takes only these fields.
const serializers = {
  req: request => ({method: request.method, route: request.routeOptions?.url}),
  res: reply => ({status: reply.statusCode}),
  err: ({name, code, message, stack}) => ({type: name, code, message, stack}),
};

export const loggerOptions = (level, stream) =>
  stream ? {level, stream, serializers} : false;
