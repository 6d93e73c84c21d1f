import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { Refusal } from '../refusal';

type Site = { prefix: string; root: string; sources: Record<string, string[]> };

const self = "'self'";
const stripe = ['https://js.stripe.com', 'https://*.js.stripe.com', 'https://hooks.stripe.com'];

/** Both bundlers put a hash of the content in these files' names. */
const hashedFile = /[/\\](assets|_expo)[/\\]/;

function serveSite(app: FastifyInstance, { prefix, root, sources }: Site) {
  return app.register(
    async (site) => {
      await site.register(helmet, {
        strictTransportSecurity: false,
        // Tile servers ask for a referrer; a path, which may hold a reset token, is never sent.
        referrerPolicy: { policy: 'strict-origin' },
        crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
        contentSecurityPolicy: {
          useDefaults: false,
          directives: {
            defaultSrc: [self],
            baseUri: ["'none'"],
            objectSrc: ["'none'"],
            frameAncestors: ["'none'"],
            formAction: [self],
            styleSrc: [self, "'unsafe-inline'"],
            imgSrc: [self, 'data:', 'blob:'],
            ...sources,
          },
        },
      });
      await site.register(serveStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        setHeaders: (reply, path) => {
          reply.header(
            'cache-control',
            hashedFile.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      site.setNotFoundHandler((request, reply) => {
        const isPage =
          /^(GET|HEAD)$/.test(request.method) &&
          !/^\/(api|gateway)(\/|$)|^[^?]*\.\w+(\?|$)/.test(request.url);
        if (!isPage) throw new Refusal('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}

/** The app's web build at `/` and the back office at `/admin`. */
export async function serveSites(app: FastifyInstance, config: Config) {
  app.get('/admin', (_request, reply) => reply.redirect('/admin/'));
  await serveSite(app, { prefix: '/admin', root: config.ADMIN_DIR, sources: {} });
  await serveSite(app, {
    prefix: '',
    root: config.WEB_DIR,
    sources: {
      imgSrc: [self, 'data:', 'blob:', new URL(config.MAP_TILE_URL).origin],
      ...(config.STRIPE_SECRET_KEY && {
        scriptSrc: [self, ...stripe],
        frameSrc: [self, 'https:'],
        connectSrc: [self, 'https://api.stripe.com'],
      }),
    },
  });
}
