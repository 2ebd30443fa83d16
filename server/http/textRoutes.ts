import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  errorBodySchema,
  fileTextSchema,
  fileTextsBodySchema,
  fileTextsSchema,
} from '../../src/domain/wire';
import type { Service } from '../service';
import { sendJson } from './signedIn';

export const textRoutes: FastifyPluginAsyncZod<{ service: Service }> = async (
  app,
  { service },
) => {
  app.get(
    '/files/:fileKey/text',
    {
      compress: {},
      schema: {
        summary: 'The text of each page',
        params: z.object({ fileKey: z.string() }),
        response: {
          200: fileTextSchema,
          202: z.object({}).describe('The file is still being read'),
          default: errorBodySchema,
        },
      },
    },
    async ({ caller, params }, reply) => {
      const text = await service.fileText(caller, params.fileKey);
      return text ? sendJson(reply, text) : reply.code(202).send({});
    },
  );

  app.post(
    '/files/text',
    {
      compress: {},
      schema: {
        summary: 'The text of many files, up to about 1 MB',
        body: fileTextsBodySchema,
        response: { 200: fileTextsSchema, default: errorBodySchema },
      },
    },
    async ({ caller, body }, reply) =>
      sendJson(reply, await service.fileTexts(caller, body.fileKeys)),
  );
};
