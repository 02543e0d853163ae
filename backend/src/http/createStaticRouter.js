import path from 'node:path';
import {fileURLToPath} from 'node:url';
import express from 'express';
import {ApiError} from '../errors/ApiError.js';

const OPENAPI_FILE = fileURLToPath(
  new URL('../../openapi.json', import.meta.url),
);

// react-native-web adds its rules to an empty <style> element through the CSSOM.
const EMPTY_STYLE_HASH =
  "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

export const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'", EMPTY_STYLE_HASH],
    fontSrc: ["'self'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Serves openapi.json, and the desktop build in `desktopDirectory` under /app/. */
export function createStaticRouter(desktopDirectory) {
  const router = express.Router();
  router.get('/', (request, response) => response.redirect('/app/'));
  router.get('/openapi.json', (request, response) =>
    response.sendFile(OPENAPI_FILE, {dotfiles: 'allow'}),
  );

  // The names of built assets contain a hash of their content.
  router.use(
    '/app/assets',
    express.static(path.join(desktopDirectory, 'assets'), {
      immutable: true,
      maxAge: '1y',
    }),
  );
  router.use('/app/assets', (request, response, next) => next('router'));
  router.use('/app', express.static(desktopDirectory, {index: false}));
  router.get('/app/{*screenPath}', (request, response, next) => {
    response.sendFile('index.html', {root: desktopDirectory}, error => {
      if (error && !response.headersSent) {
        next(
          new ApiError(
            'not_found',
            'the desktop app is not built; run npm run build',
          ),
        );
      }
    });
  });
  return router;
}
