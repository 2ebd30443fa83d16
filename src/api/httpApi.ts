import axios from 'axios';
import { z } from 'zod';
import { recordSchemas } from '../domain/entities';
import { idSchema } from '../domain/records/fields';
import {
  errorBodySchema,
  fileTextsSchema,
  loginReplySchema,
  mediaReplySchema,
  standingSchema,
  syncPageSchema,
  tokensSchema,
} from '../domain/wire';
import type { SendBytes } from '../services/ports';
import { fromUtf8 } from '../services/utf8';
import {
  BadReplyError,
  HttpError,
  UnreachableError,
  type SyncApi,
  type TokenKeeper,
} from './SyncApi';
import { watchChanges, type OpenSocket } from './watchChanges';
import { withTokens } from './withTokens';

const TIMEOUT_MS = 30_000;

const goneSchema = z.strictObject({ id: idSchema });
const deletedSchema = z.object({ id: idSchema });

export interface HttpApiOptions {
  /** Absolute, with no trailing slash. */
  baseUrl: string;
  tokens: TokenKeeper;
  sendBytes: SendBytes;
  openSocket?: OpenSocket;
}

function checked<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new BadReplyError(z.prettifyError(result.error));
  }
  return result.data;
}

function failure(status: number, body: unknown): HttpError {
  const { data } = errorBodySchema.safeParse(body);
  return new HttpError(
    status,
    data ?? { error: 'unknown', message: `The server answered ${status}` },
  );
}

function jsonIn(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(fromUtf8(bytes));
  } catch {
    return undefined;
  }
}

function unreachable(): never {
  throw new UnreachableError('The server cannot be reached');
}

const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

export function createHttpApi({
  baseUrl,
  tokens,
  sendBytes,
  openSocket = (url, protocols) => new WebSocket(url, protocols),
}: HttpApiOptions): SyncApi {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
    validateStatus: null,
  });

  async function json(url: string, data?: object, token?: string) {
    const reply = await http
      .request<unknown>({
        url,
        data,
        method: data ? 'POST' : 'GET',
        headers: token ? bearer(token) : {},
      })
      .catch(unreachable);
    if (reply.status >= 300) {
      throw failure(reply.status, reply.data);
    }
    return reply;
  }

  const signedIn = withTokens(tokens, async ({ refreshToken }) =>
    checked(tokensSchema, (await json('/auth/refresh', { refreshToken })).data),
  );

  const call = (url: string, data?: object) =>
    signedIn(token => json(url, data, token));

  const transfer = (
    path: string,
    headers: Record<string, string>,
    body?: Uint8Array,
  ) =>
    signedIn(async token => {
      const reply = await sendBytes({
        method: body ? 'POST' : 'GET',
        url: baseUrl + path,
        headers: { ...headers, ...bearer(token) },
        body,
      }).catch(unreachable);
      if (reply.status >= 300) {
        throw failure(reply.status, jsonIn(reply.body));
      }
      return reply;
    });

  return {
    async login(body) {
      const { data } = await json('/auth/login', body);
      const reply = checked(loginReplySchema, data);
      await tokens.write(tokensSchema.parse(reply));
      return reply;
    },

    async logout() {
      const refreshToken = tokens.read()?.refreshToken;
      if (refreshToken) {
        await json('/auth/logout', { refreshToken });
      }
    },

    async isRevoked(refreshHash) {
      const { data } = await json('/auth/standing', { refreshHash });
      return checked(standingSchema, data).revoked;
    },

    me: async () => checked(recordSchemas.user, (await call('/me')).data),

    async sync(since) {
      const query = since ? `since=${encodeURIComponent(since)}` : 'first=open';
      return checked(syncPageSchema, (await call(`/sync?${query}`)).data);
    },

    async push({ id, entity, op, payload }) {
      const { data } = await call('/outbox', { id, entity, op, payload });
      return checked(
        op === 'delete' ? deletedSchema : recordSchemas[entity].or(goneSchema),
        data,
      );
    },

    async uploadMedia(bytes, type) {
      const reply = await transfer('/media', { 'Content-Type': type }, bytes);
      return checked(mediaReplySchema, jsonIn(reply.body)).mediaKey;
    },

    async downloadMedia(mediaKey) {
      const { body, headers } = await transfer(`/media/${mediaKey}`, {});
      return {
        bytes: body,
        type: headers['content-type'] ?? 'application/octet-stream',
      };
    },

    async download(fileKey, { start, end }) {
      const { body, headers } = await transfer(`/files/${fileKey}`, {
        Range: `bytes=${start}-${end - 1}`,
      });
      const total = headers['content-range']?.match(/\/(\d+)$/)?.[1];
      // A proxy may ignore the range and send the whole file.
      return total
        ? { bytes: body, size: Number(total) }
        : { bytes: body.subarray(start), size: body.length };
    },

    fileTexts: async fileKeys =>
      checked(fileTextsSchema, (await call('/files/text', { fileKeys })).data),

    watch: onChange =>
      watchChanges(
        () =>
          openSocket(`${baseUrl.replace(/^http/, 'ws')}/changes`, [
            'bearer',
            tokens.read()?.accessToken ?? 'none',
          ]),
        onChange,
      ),
  };
}
