import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import parseRange from 'range-parser';
import { z } from 'zod';
import { errorBodySchema, mediaReplySchema } from '../../src/domain/wire';
import type { Span } from '../blobs/BlobStore';
import { Failure } from '../failure';
import { checkMediaSize } from '../media/addMedia';
import type { Service } from '../service';

const UNSATISFIABLE = -1;
const MAX_TYPE_LENGTH = 200;

/** A header that is malformed or asks for several ranges is ignored, as HTTP allows. */
function spanOf(header: string | undefined, size: number): Span | undefined {
  const ranges = parseRange(size, header ?? '', { combine: true });
  if (ranges === UNSATISFIABLE) {
    throw new Failure('bad_range', 'The range is outside the file', {
      'content-range': `bytes */${size}`,
    });
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

export const blobRoutes: FastifyPluginAsyncZod<{ service: Service }> = async (
  app,
  { service },
) => {
  async function send(
    { caller, headers }: FastifyRequest,
    reply: FastifyReply,
    kind: 'file' | 'media',
    key: string,
  ) {
    const { size, type } = await service.findBlob(caller, kind, key);
    const span = spanOf(headers.range, size);
    const stream = await service.readBlob(key, span);
    if (span) {
      reply
        .code(206)
        .header('content-range', `bytes ${span.start}-${span.end}/${size}`);
    }
    return reply
      .headers({
        'content-type': type,
        'content-length': span ? span.end - span.start + 1 : size,
        'accept-ranges': 'bytes',
        // The bytes and their type are a user's, so a browser must never run them as a page.
        'content-disposition': 'attachment',
        'content-security-policy': "default-src 'none'; sandbox",
      })
      .send(stream);
  }

  // An upload is streamed from the request, whatever its type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload raw bytes with their Content-Type',
        response: { 200: mediaReplySchema, default: errorBodySchema },
      },
    },
    async ({ caller, headers, raw }) => {
      const type = headers['content-type'] ?? 'application/octet-stream';
      if (type.length > MAX_TYPE_LENGTH) {
        throw new Failure('bad_request', 'The Content-Type is too long');
      }
      if (/^multipart\/form-data/i.test(type)) {
        throw new Failure(
          'bad_request',
          'Send the bytes themselves, not a form',
        );
      }
      checkMediaSize(type, Number(headers['content-length'] ?? 0));
      // The request must outlive a refusal, or the 413 could not be sent.
      const chunks = raw.iterator({ destroyOnReturn: false });
      try {
        return { mediaKey: await service.addMedia(caller, type, chunks) };
      } finally {
        // Discards the rest, since some clients read no reply until they have sent it all.
        raw.resume();
      }
    },
  );

  app.get(
    '/media/:mediaKey',
    {
      schema: {
        summary: 'The bytes of ink, audio, a photo or an attachment',
        params: z.object({ mediaKey: z.string() }),
      },
    },
    (request, reply) => send(request, reply, 'media', request.params.mediaKey),
  );

  app.get(
    '/files/:fileKey',
    {
      schema: {
        summary: "A document's PDF, whole or a range",
        params: z.object({ fileKey: z.string() }),
      },
    },
    (request, reply) => send(request, reply, 'file', request.params.fileKey),
  );
};
