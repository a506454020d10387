import openApi from '../server/openapi.json';
import type { FakeServer } from './fakeServer';

type Schema = {
  $ref?: string;
  anyOf?: Schema[];
  oneOf?: Schema[];
  const?: unknown;
  enum?: unknown[];
  type?: string;
  format?: string;
  items?: Schema;
  properties?: Record<string, Schema>;
};

type Operation = { responses: Record<string, { content?: Record<string, { schema?: Schema }> }> };

const schemas = openApi.components.schemas as Record<string, Schema>;
const paths = openApi.paths as Record<string, { get?: Operation }>;

/** The id of every sample record, so that each reference between records resolves. */
export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';
export const SAMPLE_TIME = '2027-01-08T12:00:00Z';

const SAMPLES_BY_FORMAT: Record<string, string> = {
  date: '2027-01-08',
  'date-time': SAMPLE_TIME,
  time: '09:00',
  uuid: SAMPLE_ID,
};

/** Properties whose schema does not describe their format. */
const SAMPLES_BY_PROPERTY: Record<string, unknown> = {
  amount: '1250.50',
  body: '<h3>Plan</h3><ul><li><p>Check the <a href="https://crewday.test">doors</a></p></li></ul>',
  currency: 'USD',
  dueTime: '18:00',
  lastCurrency: 'USD',
  mime: 'image/jpeg',
  nextCursor: null,
  // With `SAMPLE_ID` in these two, a record would be its own ancestor.
  parentId: null,
  path: [],
  quietEnd: '07:00',
  quietStart: '22:00',
};

function buildSample(schema: Schema): unknown {
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) return buildSample(variant);
  if (schema.$ref) return buildSampleRecord(schema.$ref.replace('#/components/schemas/', ''));
  // A detail screen redirects a draft to its editor.
  if (schema.enum) return schema.enum.find((value) => value !== 'draft');
  if ('const' in schema) return schema.const;

  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          name in SAMPLES_BY_PROPERTY ? SAMPLES_BY_PROPERTY[name] : buildSample(property),
        ]),
      );
    case 'array':
      return [buildSample(schema.items ?? {})];
    case 'boolean':
      return false;
    case 'integer':
    case 'number':
      return 1;
    default:
      return SAMPLES_BY_FORMAT[schema.format ?? ''] ?? 'Sample';
  }
}

/** Builds a value of the OpenAPI schema `schemaName` in which every list has one item. */
export function buildSampleRecord<Value>(schemaName: string): Value {
  const schema = schemas[schemaName];
  if (!schema) throw new Error(`openapi.json has no schema with schemaName=${schemaName}`);
  return buildSample(schema) as Value;
}

/** Answers every GET operation that returns JSON with a sample of its response schema. */
export function serveSampleResponses(server: FakeServer): void {
  // The handler that is added last wins, whereas the API matches its paths in order.
  for (const [path, { get }] of Object.entries(paths).reverse()) {
    const schema = get?.responses[200]?.content?.['application/json']?.schema;
    if (schema) server.on(`GET ${path.replace(/\{(\w+)\}/g, ':$1')}`, () => buildSample(schema));
  }
}
