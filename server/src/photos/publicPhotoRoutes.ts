import { createRequire } from 'node:module';

import { and, eq } from 'drizzle-orm';
import { type RequestHandler, Router } from 'express';

import { inspections, photos } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { FONT_WEIGHTS, getFontFileName } from './page/pageLayout';
import { renderNotFoundPage, renderPhotoPage } from './page/photoPage';
import { getPhotoFileName, type PhotoVariant } from './photoFiles';
import { getPhotoLinks } from './photoLinks';

/** Calls `next()` for an unknown token, which leads to the not-found page. */
type TokenHandler = RequestHandler<{ token: string }>;

const TOKEN_PATTERN = /^[\w-]+$/;
const CLIENT_ABORT_CODES = ['ECONNABORTED', 'ECONNRESET', 'EPIPE'];

function createHeaderMiddleware(publicUrl: string): RequestHandler {
  const { origin } = new URL(publicUrl);
  const headers = {
    // Revalidation on every use makes a deletion take effect at once.
    'Cache-Control': 'private, no-cache',
    'Content-Security-Policy': `default-src 'none'; img-src ${origin} data:; font-src ${origin}; style-src 'unsafe-inline'`,
    'Cross-Origin-Resource-Policy': 'cross-origin',
    'X-Robots-Tag': 'noindex, nofollow',
  };
  return (_request, response, next) => {
    response.set(headers);
    next();
  };
}

function createImageHandler(
  { config, database }: Dependencies,
  variant: PhotoVariant
): TokenHandler {
  return async ({ params }, response, next) => {
    const [photo] = await database.select().from(photos).where(eq(photos.token, params.token));
    if (!photo) return next();
    const fileName = getPhotoFileName(photo.token, variant);
    const options = { root: config.photoDirectory, acceptRanges: false };
    response.sendFile(fileName, options, (error?: NodeJS.ErrnoException) => {
      if (!error || CLIENT_ABORT_CODES.includes(error.code ?? '')) return;
      // The message of a file system error has the path and the token, so it is replaced.
      next(
        error.code
          ? new Error(`Cannot read ${variant} of photoId ${photo.id}: ${error.code}`)
          : error
      );
    });
  };
}

function createPageHandler({ config: { publicUrl }, database }: Dependencies): TokenHandler {
  return async ({ params }, response, next) => {
    // A tenant who types the URL from paper may use either letter case.
    const shareToken = params.token.toLowerCase();
    const [inspection] = await database
      .select()
      .from(inspections)
      .where(eq(inspections.shareToken, shareToken));
    if (!inspection) return next();
    const rows = await database
      .select()
      .from(photos)
      .where(and(eq(photos.ownerId, inspection.ownerId), eq(photos.inspectionId, inspection.id)));
    const linksByPhotoId = new Map(
      rows.map(({ id, token }) => [id, getPhotoLinks(token, publicUrl)])
    );
    response.send(renderPhotoPage(inspection, linksByPhotoId, publicUrl));
  };
}

/** Serves photos, the photo page and its fonts. Mount it before `requireSession`. */
export function createPublicPhotoRouter(dependencies: Dependencies): Router {
  const { publicUrl } = dependencies.config;
  const router = Router();

  for (const fileName of FONT_WEIGHTS.map(getFontFileName)) {
    const fontPath = createRequire(import.meta.url).resolve(
      `@fontsource/poppins/files/${fileName}`
    );
    router.get(`/fonts/${fileName}`, (_request, response) => {
      response.sendFile(fontPath, { dotfiles: 'allow', maxAge: '30d' });
    });
  }

  router.use(['/p', '/r'], createHeaderMiddleware(publicUrl));
  // PostgreSQL rejects a query parameter that contains NUL.
  router.param('token', (_request, _response, next, token: string) =>
    next(TOKEN_PATTERN.test(token) ? undefined : 'route')
  );
  router.get('/p/:token', createImageHandler(dependencies, 'full'));
  router.get('/p/:token/thumbnail', createImageHandler(dependencies, 'thumbnail'));
  router.get('/r/:token', createPageHandler(dependencies));
  router.use(['/p', '/r'], (_request, response) => {
    response.status(404).send(renderNotFoundPage(publicUrl));
  });
  return router;
}
