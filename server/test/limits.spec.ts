import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { startTestServerWithFeed } from './support/feed.js';

interface Schema {
  $ref?: string;
  type?: string;
  properties?: Record<string, Schema>;
  items?: Schema;
  anyOf?: Schema[];
  allOf?: Schema[];
}

interface Operation {
  parameters: { name: string }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
}

const API: {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync('openapi.json', 'utf8'));
const LIMIT_KEYWORDS = ['maxItems', 'maxLength', 'enum', 'format', 'pattern'];
const WORLD_BOX = '-180,-90,180,90';
const MAX_RESPONSE_LENGTH = 500_000;

function findUnlimitedFields(schema: Schema, path: string): string[] {
  if (schema.$ref) return findUnlimitedFields(API.components.schemas[schema.$ref.split('/').at(-1)!]!, path);
  const hasLength = schema.type === 'array' || schema.type === 'string';
  const subschemas = [
    ...(schema.anyOf ?? []),
    ...(schema.allOf ?? []),
    ...(schema.items ? [schema.items] : []),
  ];
  return [
    ...(hasLength && !LIMIT_KEYWORDS.some((keyword) => keyword in schema) ? [path] : []),
    ...subschemas.flatMap((subschema) => findUnlimitedFields(subschema, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
      findUnlimitedFields(field, `${path} ${name}`),
    ),
  ];
}

describe('the API contract', () => {
  it('states a limit for every list and text of a request body', () => {
    const unlimitedFields = Object.entries(API.paths).flatMap(([path, operations]) =>
      Object.values(operations).flatMap(({ requestBody }) =>
        requestBody ? findUnlimitedFields(requestBody.content['application/json'].schema, path) : [],
      ),
    );

    expect(unlimitedFields).toEqual([]);
  });
});

describe.each(
  Object.keys(API.paths).filter((path) =>
    API.paths[path]!.get?.parameters.some(({ name }) => name === 'bbox'),
  ),
)('GET %s', (path) => {
  it('gives a bounded response for the whole world', async () => {
    const { http } = await startTestServerWithFeed();

    const { text } = await http.get(path).query({ bbox: WORLD_BOX }).expect(200);

    expect(text.length).toBeLessThan(MAX_RESPONSE_LENGTH);
  });

  it('rejects a box beyond the world', async () => {
    const { http } = await startTestServerWithFeed();

    const { body } = await http.get(path).query({ bbox: '-181,-90,180,90' }).expect(400);

    expect(body.message).toContain('bbox');
  });
});
