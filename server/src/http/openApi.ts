import { AD_IMAGE_PATH, idSchema, refusalSchema, routes, type Route } from '@photo-organizer/api';
import { toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

// Steps such as trimming have no JSON Schema, and are left out.
const schemaOf = (schema: v.GenericSchema) =>
  toJsonSchema(schema, { target: 'draft-2020-12', errorMode: 'ignore' });

const json = (schema: v.GenericSchema) => ({ 'application/json': { schema: schemaOf(schema) } });

function describe(operationId: string, route: Omit<Route, 'reply'>, content: object) {
  const id = { name: 'id', in: 'path', required: true, schema: schemaOf(idSchema) };
  const operation = {
    operationId,
    summary: route.summary,
    security: route.signedIn ? [{ session: [] }] : [],
    parameters: route.path.includes(':id') ? [id] : [],
    requestBody: route.body && { required: true, content: json(route.body) },
    responses: {
      200: { description: 'Done', content },
      default: { description: 'Refused', content: json(refusalSchema) },
    },
  };
  return [route.path.replace(':id', '{id}'), { [route.method.toLowerCase()]: operation }] as const;
}

export const openApi = {
  openapi: '3.1.0',
  info: { title: 'Photo Organizer', version: '1.0.0' },
  components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  paths: Object.fromEntries([
    ...Object.entries(routes).map(([name, route]) => describe(name, route, json(route.reply))),
    describe(
      'adImage',
      { method: 'GET', path: AD_IMAGE_PATH, summary: "Get a banner's image" },
      { 'image/*': {} },
    ),
  ]),
};
