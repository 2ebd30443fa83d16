import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  errorBodySchema,
  loginBodySchema,
  loginReplySchema,
  refreshBodySchema,
  standingBodySchema,
  standingSchema,
  tokensSchema,
} from '../../src/domain/wire';
import type { Service } from '../service';

export const authRoutes: FastifyPluginAsyncZod<{ service: Service }> = async (
  app,
  { service },
) => {
  app.post(
    '/auth/login',
    {
      schema: {
        summary: 'Sign in. A manager who sends a device key gets a certificate',
        security: [],
        body: loginBodySchema,
        response: { 200: loginReplySchema, default: errorBodySchema },
      },
    },
    request => service.login(request.body, request.ip),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Renew the access token',
        security: [],
        body: refreshBodySchema,
        response: { 200: tokensSchema, default: errorBodySchema },
      },
    },
    request => service.refresh(request.body.refreshToken),
  );

  app.post(
    '/auth/standing',
    {
      schema: {
        summary: 'Whether a session was revoked, for a device that is locked',
        security: [],
        body: standingBodySchema,
        response: { 200: standingSchema, default: errorBodySchema },
      },
    },
    request => service.standing(request.body.refreshHash),
  );

  app.post(
    '/auth/logout',
    {
      schema: {
        summary: 'End the session',
        security: [],
        body: refreshBodySchema,
        response: { 200: z.object({}), default: errorBodySchema },
      },
    },
    async request => {
      await service.logout(request.body.refreshToken);
      return {};
    },
  );
};
