import { createServer } from 'node:http';

import { type Listener, listenOnLoopback } from '../loopback';

const LOGIN_PAGE =
  '<!doctype html><title>Router login</title><h1>Router login</h1>';

/** Some home routers use the station's address, and answer every path with 200 and a web page. */
export function startHomeRouter(): Promise<Listener> {
  return listenOnLoopback(
    createServer((_request, response) =>
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(LOGIN_PAGE),
    ),
  );
}
