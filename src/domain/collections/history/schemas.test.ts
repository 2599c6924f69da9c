import openapi from '../../../../server/openapi.json';
import type { Field } from '../../fields/definition';
import { EPISODES } from '../episodes';
import { VISITS } from '../visits';
import { HISTORY_COLLECTIONS } from './index';

interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  items?: Schema;
  enum?: string[];
  const?: string;
  minimum?: number;
  maximum?: number;
  properties?: Record<string, Schema>;
}

const SCHEMAS = openapi.components.schemas as unknown as Record<string, Schema>;

/** The alternatives of `schema`, through references, unions and arrays. */
function listVariants(schema: Schema | undefined): Schema[] {
  if (!schema) {
    return [];
  }
  const inner = schema.$ref
    ? [SCHEMAS[schema.$ref.split('/').pop()!]]
    : (schema.anyOf ?? (schema.items && [schema.items]));
  return inner ? inner.flatMap(listVariants) : [schema];
}

function findVariants(collection: string, path: string) {
  const change = Object.values(SCHEMAS).find(
    ({ properties }) => properties?.record && properties.collection?.const === collection,
  )!;
  return ['record', ...path.split('.')].reduce(
    (variants, key) => variants.flatMap(variant => listVariants(variant.properties?.[key])),
    [change],
  );
}

function isAccepted(field: Field, variants: Schema[]) {
  if ('options' in field) {
    const options = variants.flatMap(variant => variant.enum ?? variant.const ?? []);
    return [...field.options].sort().join() === options.sort().join();
  }
  return 'min' in field
    ? variants.some(({ minimum, maximum }) => minimum === field.min && maximum === field.max)
    : variants.length > 0;
}

test.each([EPISODES, VISITS, ...HISTORY_COLLECTIONS])(
  'the fields of $name have the options and limits of the server schema',
  ({ name, fields }) => {
    const mismatches = fields.filter(field => !isAccepted(field, findVariants(name, field.path)));

    expect(mismatches.map(({ path }) => path)).toEqual([]);
  },
);
