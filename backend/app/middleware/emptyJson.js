/** Many clients name JSON as the type of every call, also of those that need no body. */
export function allowEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parse(request, text, done) : done(null),
  );
}
