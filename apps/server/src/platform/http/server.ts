import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import { defaultMaxBytes, ratePerMinute } from '@ferreteria/contract';
import { minuteMs } from '@ferreteria/domain';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Platform } from '../open';
import { Refusal } from '../refusal';
import { sendError } from './errors';

function acceptEmptyBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else parseJson(request, body, done);
  });
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(
      body === '' ? null : new Refusal('invalid_request', { message: 'send the body as application/json' }),
    ),
  );
}

/** A connection that was busy when closing began would otherwise be kept alive for over a minute. */
function closeConnectionsOnceIdle(app: FastifyInstance) {
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => clearInterval(sweep));
  });
}

const isOlder = (version: string, than: string) => version.localeCompare(than, 'en', { numeric: true }) < 0;

export async function createServer({ config, log }: Platform): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const app = Fastify({
    loggerInstance,
    // Fastify's own request lines hold addresses, search terms and signed links.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    bodyLimit: defaultMaxBytes,
    requestTimeout: 5 * minuteMs,
    routerOptions: { maxParamLength: 400 },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  acceptEmptyBodies(app);
  closeConnectionsOnceIdle(app);

  const headers = {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(config.PUBLIC_URL?.startsWith('https:') && { 'strict-transport-security': 'max-age=31536000' }),
  };
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    const appVersion = request.headers['x-app-version'];
    const tooOld =
      config.MIN_APP_VERSION && typeof appVersion === 'string' && isOlder(appVersion, config.MIN_APP_VERSION);
    done(tooOld ? new Refusal('app_too_old') : undefined);
  });
  if (config.LOG_LEVEL === 'debug') {
    app.addHook('onResponse', async ({ method, routeOptions }, reply) =>
      log.debug(
        { method, route: routeOptions.url, status: reply.statusCode, ms: reply.elapsedTime },
        'request',
      ),
    );
  }

  const unlimited = new Set(config.RATE_LIMIT_ALLOW.flatMap((address) => [address, `::ffff:${address}`]));
  await app.register(rateLimit, {
    max: ratePerMinute.read,
    timeWindow: minuteMs,
    allowList: (request) => unlimited.has(request.ip),
    errorResponseBuilder: (_request, { max }) =>
      new Refusal('rate_limited', { message: `over ${max} requests a minute` }),
  });
  if (config.CORS_ORIGINS.length > 0) {
    const { default: cors } = await import('@fastify/cors');
    await app.register(cors, {
      origin: config.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  await app.register(cookie, { hook: false });
  // A reply that fits one packet gains nothing from compression.
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 1400,
    // Handing a page of results to another thread costs more than compressing it.
    syncThreshold: 32_768,
    globalDecompression: false,
    zlibOptions: { level: 4 },
  });
  return app;
}
