// Reads what Google's own client says of the Calendar API. Google generates it from the API's discovery document, and
// publishes only the client on npm. Its source is parsed here, and never run.
import { readFileSync } from 'node:fs';
import { parse } from '@babel/parser';

const KEYWORDS = { TSStringKeyword: 'string', TSNumberKeyword: 'number', TSBooleanKeyword: 'boolean' };

const commentOf = (node) => node.leadingComments?.at(-1).value ?? '';

function objectOf(members) {
  const object = { type: 'object', properties: {} };
  for (const member of members) {
    const schema = schemaOf(member.typeAnnotation.typeAnnotation);
    if (member.type === 'TSIndexSignature') object.additionalProperties = schema;
    else
      object.properties[member.key.name ?? member.key.value] = {
        ...schema,
        isTime: /RFC ?3339/.test(commentOf(member)),
      };
  }
  return object;
}

function schemaOf(node) {
  if (node.type === 'TSUnionType') return schemaOf(node.types[0]);
  if (node.type === 'TSArrayType') return { type: 'array', items: schemaOf(node.elementType) };
  if (node.type === 'TSTypeLiteral') return objectOf(node.members);
  if (node.type === 'TSTypeReference') return { $ref: node.typeName.name };
  return { type: KEYWORDS[node.type] };
}

/** A method is a documented signature, some more signatures, and a body. */
function methodOf(body, members, source) {
  const text = source.slice(body.start, body.end);
  const [, response] = /createAPIRequest<([\w$]+)>/.exec(text);
  return {
    name: body.key.name,
    httpMethod: /method: '(\w+)'/.exec(text)[1],
    path: /'(\/calendar\/v3\/.*?)'/.exec(text)[1],
    scopes: commentOf(members.find(({ key }) => key.name === body.key.name)).match(/https:[\w./]+\/auth\/[\w.]+/g),
    parameters: /Params\$[\w$]+/.exec(text)[0],
    response: response === 'void' ? undefined : { $ref: response },
  };
}

/** `file` is the client's `v3.ts`. Gives its `schemas` by name, and the `methods` on events. */
export function readClient(file) {
  const source = readFileSync(file, 'utf8');
  const declared = parse(source, { sourceType: 'module', plugins: ['typescript'] })
    .program.body.at(-1)
    .declaration.body.body.map((statement) => statement.declaration ?? statement);
  const types = declared.filter(({ type }) => type === 'TSInterfaceDeclaration');
  const members = declared.find(({ id }) => id.name === 'Resource$Events').body.body;
  return {
    schemas: Object.fromEntries(types.map(({ id, body }) => [id.name, objectOf(body.body)])),
    methods: members
      .filter(({ type, kind }) => type === 'ClassMethod' && kind === 'method')
      .map((body) => methodOf(body, members, source)),
  };
}
