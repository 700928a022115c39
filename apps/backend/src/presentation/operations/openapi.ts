import { failureSchema, type Route } from '@glomera/shared';
import { z } from 'zod';
import { version } from '../../../package.json';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const ACCESS_NOTES = {
  public: 'Needs no sign-in.',
  patient: 'For patients.',
  doctor: 'For doctors.',
  anyone: 'For either role.',
};

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: jsonSchema(schema, io) } };
}

function parameters(place: 'path' | 'query', schema?: z.ZodType): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, described]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: described,
  }));
}

function replyContent(reply: z.ZodType): object {
  if (reply instanceof z.ZodFile)
    return { [jsonSchema(reply, 'output').contentMediaType ?? '*/*']: {} };
  return jsonContent(z.object({ success: z.literal(true), data: reply }), 'output');
}

function requestBody({ method, body }: Route): object | undefined {
  if (body) return { required: true, content: jsonContent(body, 'input') };
  // A PUT with no schema for its body takes a file's bytes.
  return method === 'PUT'
    ? { required: true, content: { 'application/octet-stream': {} } }
    : undefined;
}

function operation(route: Route): object {
  return {
    summary: route.summary,
    description: ACCESS_NOTES[route.access ?? 'anyone'],
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
    requestBody: requestBody(route),
    responses: {
      [route.status ?? 200]: { description: 'Done', content: replyContent(route.reply) },
      default: { $ref: '#/components/responses/Failure' },
    },
  };
}

/** The OpenAPI 3.1 document of the routes that are served. */
export function describeApi(routes: readonly Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const methods = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    methods[route.method.toLowerCase()] = operation(route);
  }
  const failure = z.object({ success: z.literal(false), error: failureSchema });
  return {
    openapi: '3.1.0',
    info: { title: 'Glomera', version },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Failure: { description: 'Refused', content: jsonContent(failure, 'output') } },
    },
  };
}
