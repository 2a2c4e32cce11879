import { ErrorBody } from '@rollbook/contract/errors';
import { API_PREFIX, inputTravelsIn, PATH_PARAMETER, type Operation } from '@rollbook/contract/operation';
import { z } from 'zod';
import type { Route } from './route';

const BINARY = { type: 'string', format: 'binary' };
const UPLOAD = {
  'multipart/form-data': { schema: { type: 'object', properties: { file: BINARY }, required: ['file'] } },
};
const IDEMPOTENCY_KEY = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };

const schemaOf = (schema: z.ZodType = z.object({}), io: 'input' | 'output' = 'output') => ({
  ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }),
  $schema: undefined,
});
const asJson = (schema: object) => ({ 'application/json': { schema } });

export function describeApi(routes: Route[], publicUrl: string) {
  const paths: Record<string, Record<string, object>> = {};
  for (const { operation, rule } of routes) {
    const methods = (paths[API_PREFIX + operation.path.replace(PATH_PARAMETER, '{$1}')] ??= {});
    methods[operation.method.toLowerCase()] = {
      ...describeOperation(operation),
      security: rule({ user: null, membership: null }) ? [] : [{ accessToken: [] }],
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Rollbook', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      schemas: { Error: schemaOf(ErrorBody) },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
    },
  };
}

function describeOperation(operation: Operation) {
  const { id, method, path, summary, transfer } = operation;
  const input = schemaOf(operation.input, 'input');
  const inQuery = inputTravelsIn(operation) === 'query';
  const body = transfer === 'upload' ? UPLOAD : operation.input && !inQuery && asJson(input);
  return {
    operationId: id,
    tags: id.split('.', 1),
    summary,
    parameters: [
      ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...Object.entries(inQuery ? (input.properties ?? {}) : {}).map(([name, schema]) => ({
        name,
        in: 'query',
        required: input.required?.includes(name),
        schema,
      })),
      ...(method === 'GET' ? [] : [IDEMPOTENCY_KEY]),
    ],
    requestBody: body ? { required: true, content: body } : undefined,
    responses: {
      200: {
        description: 'Done',
        content: transfer === 'download' ? { '*/*': { schema: BINARY } } : asJson(schemaOf(operation.output)),
      },
      default: { description: 'Refused', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}
