// Holds requests and replies against Google's own description of the Calendar API. That file is not part of the
// project: GOOGLE_DISCOVERY names a copy (see docs/calendars.md).
import { readFileSync } from 'node:fs';

export const hasDiscovery = Boolean(process.env.GOOGLE_DISCOVERY);

const discovery = hasDiscovery && JSON.parse(readFileSync(process.env.GOOGLE_DISCOVERY, 'utf8'));

const DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

const resolved = (schema) => (schema?.$ref ? discovery.schemas[schema.$ref] : schema);

function faultsOf(value, described, path) {
  const schema = resolved(described);
  if (!schema) return [`${path} is unknown`];
  if (schema.type === 'array') return value.flatMap((item) => faultsOf(item, schema.items, path));
  if (typeof value !== schema.type.replace('integer', 'number')) return [`${path} is no ${schema.type}`];
  if (schema.format === 'date-time' && !DATE_TIME.test(value)) return [`${path} is no date-time`];
  if (schema.type !== 'object') return [];
  return Object.entries(value).flatMap(([name, inner]) =>
    faultsOf(inner, schema.properties?.[name] ?? schema.additionalProperties, `${path}.${name}`),
  );
}

/** For a mask such as `items(id,a/b),c`, with one level of brackets. */
function faultsOfFields(mask, response) {
  const paths = mask.replace(/(\w+)\((.*?)\)/g, (_, outer, inner) => inner.replace(/[^,]+/g, `${outer}/$&`));
  const into = (schema, name) => resolved(schema?.items ?? schema)?.properties?.[name];
  return paths.split(',').flatMap((path) => (path.split('/').reduce(into, response) ? [] : `no field ${path}`));
}

function faultsOfParameter([name, text], method) {
  const schema = method.parameters[name] ?? discovery.parameters[name];
  if (!schema) return [`no parameter ${name}`];
  if (name === 'fields') return faultsOfFields(text, method.response);
  return faultsOf(schema.type === 'string' ? text : JSON.parse(text), schema, name);
}

const missingFrom = (resource, method) =>
  Object.entries(resolved(method.request).properties)
    .filter(([name, { annotations }]) => annotations?.required.includes(method.id) && !(name in resource))
    .map(([name]) => `request lacks ${name}`);

/** For one of the stand-in's `exchanges`. Gives `{name, faults}`: which of Google's methods it is, and what is wrong. */
export function checkExchange({ method: httpMethod, url, resource, status, reply }, scope) {
  const { pathname, searchParams } = new URL(url, discovery.rootUrl);
  const patternOf = ({ path }) => new RegExp(`^${discovery.basePath}${path.replace(/{\w+}/g, '[^/]+')}$`);
  const [name, method] = Object.entries(discovery.resources.events.methods).find(
    ([, candidate]) => candidate.httpMethod === httpMethod && patternOf(candidate).test(pathname),
  );
  const faults = [
    ...(method.scopes.includes(scope) ? [] : ['not in scope']),
    ...[...searchParams].flatMap((parameter) => faultsOfParameter(parameter, method)),
    ...(resource ? [...missingFrom(resource, method), ...faultsOf(resource, method.request, 'request')] : []),
    ...(status < 300 && (reply || method.response) ? faultsOf(reply, method.response, 'reply') : []),
  ];
  return { name, faults };
}
