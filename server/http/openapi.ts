import {z} from 'zod';
import {
  PATH_PARAMETER,
  refusalSchema,
  sendsBody,
} from '../../models/api/contract';
import type {Route} from './router';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const {$schema, ...rest} = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
  });
  return rest;
}

const json = (schema: object) => ({'application/json': {schema}});

function operation({endpoint, access, raw}: Route) {
  const {
    properties = {},
    required = [],
    ...input
  } = jsonSchema(endpoint.input, 'input');
  const inPath = [...endpoint.path.matchAll(PATH_PARAMETER)].map(
    match => match[1],
  );
  const hasJsonBody = sendsBody(endpoint) && !raw?.consumes;
  const isParameter = (name: string) => inPath.includes(name) || !hasJsonBody;
  const fields = Object.entries(properties);
  const body = {
    ...input,
    properties: Object.fromEntries(
      fields.filter(([name]) => !isParameter(name)),
    ),
    required: required.filter(name => !isParameter(name)),
  };
  return {
    summary: endpoint.summary,
    security: access === 'anyone' ? [] : [{bearer: []}],
    parameters: fields
      .filter(([name]) => isParameter(name))
      .map(([name, schema]) => ({
        name,
        in: inPath.includes(name) ? 'path' : 'query',
        required: required.includes(name),
        schema,
      })),
    requestBody: sendsBody(endpoint)
      ? {content: raw?.consumes ? {[raw.consumes]: {}} : json(body)}
      : undefined,
    responses: {
      200: {
        description: 'Done',
        content: raw?.produces
          ? {[raw.produces]: {}}
          : json(jsonSchema(endpoint.output, 'output')),
      },
      default: {$ref: '#/components/responses/Refused'},
    },
  };
}

export function openApiDocument(routes: Route[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const {path, method} = route.endpoint;
    const key = `/api${path.replace(PATH_PARAMETER, '{$1}')}`;
    (paths[key] ??= {})[method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Dive Log Social', version: '1'},
    paths,
    components: {
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
      responses: {
        Refused: {
          description: 'Refused or failed',
          content: json(jsonSchema(z.object({error: refusalSchema}), 'output')),
        },
      },
    },
  };
}
