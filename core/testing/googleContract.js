// Holds requests and replies against Google's own description of the Calendar API.
import { readClient } from './googleClient.js';

const { schemas, methods } = readClient(require.resolve('@googleapis/calendar/v3.ts'));

const DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

const resolved = (schema) => (schema?.$ref ? schemas[schema.$ref] : schema);

function faultsOf(value, described, path) {
  const schema = resolved(described);
  if (!schema) return [`${path} is unknown`];
  if (schema.type === 'array') return value.flatMap((item) => faultsOf(item, schema.items, path));
  if (typeof value !== schema.type) return [`${path} is no ${schema.type}`];
  if (schema.isTime && !DATE_TIME.test(value)) return [`${path} is no date-time`];
  if (schema.type !== 'object') return [];
  return Object.entries(value).flatMap(([name, inner]) =>
    faultsOf(inner, schema.properties[name] ?? schema.additionalProperties, `${path}.${name}`),
  );
}

/** For a mask such as `items(id,a/b),c`, with one level of brackets. */
function faultsOfFields(mask, response) {
  const paths = mask.replace(/(\w+)\((.*?)\)/g, (_, outer, inner) => inner.replace(/[^,]+/g, `${outer}/$&`));
  const into = (schema, name) => resolved(schema?.items ?? schema)?.properties?.[name];
  return paths.split(',').flatMap((path) => (path.split('/').reduce(into, response) ? [] : `no field ${path}`));
}

function faultsOfParameter([name, text], method) {
  const schema = schemas[method.parameters].properties[name] ?? schemas.StandardParameters.properties[name];
  if (!schema) return [`no parameter ${name}`];
  if (name === 'fields') return faultsOfFields(text, method.response);
  return faultsOf(schema.type === 'string' ? text : JSON.parse(text), schema, name);
}

/** For one of the stand-in's `exchanges`. Gives `{name, faults}`: which of Google's methods it is, and what is wrong. */
export function checkExchange({ method: httpMethod, url, resource, status, reply }, scope) {
  const { pathname, searchParams } = new URL(url, 'https://google.test');
  const patternOf = ({ path }) => new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`);
  const method = methods.find((each) => each.httpMethod === httpMethod && patternOf(each).test(pathname));
  const faults = [
    ...(method.scopes.includes(scope) ? [] : ['not in scope']),
    ...[...searchParams].flatMap((parameter) => faultsOfParameter(parameter, method)),
    ...(resource ? faultsOf(resource, schemas[method.parameters].properties.requestBody, 'request') : []),
    ...(status < 300 && (reply || method.response) ? faultsOf(reply, method.response, 'reply') : []),
  ];
  return { name: method.name, faults };
}
