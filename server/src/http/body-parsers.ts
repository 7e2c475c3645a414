import { UnsupportedMediaTypeException } from '@nestjs/common';
import type { FastifyInstance } from 'fastify';

const OTHER_CHARSET_PATTERN = /charset=(?!"?utf-8)/i;

/**
 * Parses JSON and ignores every other body. Fastify's defaults reject an empty body that has a content type, which
 * a phone's HTTP stack can add to a POST without a body.
 */
export function registerBodyParsers(fastify: FastifyInstance): void {
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null, undefined));
  fastify.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else if (OTHER_CHARSET_PATTERN.test(request.headers['content-type'] ?? '')) {
      done(new UnsupportedMediaTypeException('The charset of the request body must be utf-8'));
    } else void parseJson(request, body, done);
  });
}
