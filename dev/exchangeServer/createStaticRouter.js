import path from 'node:path';
import express, { Router } from 'express';

const DIRECTORY_BY_ROUTE = {
  '/static': 'public',
  '/static/lit-html': '../../node_modules/lit-html',
  '/owa/auth/:version/themes/resources': 'public/signIn',
  '/owa/prem/:version': 'public/webMail',
};

export function createStaticRouter() {
  const router = Router();
  for (const [route, directory] of Object.entries(DIRECTORY_BY_ROUTE)) {
    router.use(route, express.static(path.join(__dirname, directory)));
  }
  return router;
}
