import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { chromiumPrinter } from './chromiumPrinter';
import type { PrintRequest } from '../../lib/ports/printing';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse
): Promise<void> {
  try {
    const pdf = await chromiumPrinter.printHtml((await json(request)) as PrintRequest);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Adds `POST /print` to the dev server. Requiring JSON keeps pages of other origins from calling it. */
export function addPrintEndpoint(middleware: Middleware): Middleware {
  return (request, response, next) => {
    const isPrintRequest =
      request.method === 'POST' &&
      request.url === '/print' &&
      request.headers['content-type'] === 'application/json';
    if (isPrintRequest) void handlePrintRequest(request, response);
    else middleware(request, response, next);
  };
}
