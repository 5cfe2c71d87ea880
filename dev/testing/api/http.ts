import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import type { HttpError, Route, Schemas } from './route';
import { routes } from './routes';

export interface ReceivedRequest {
  route: Route;
  id: string;
  query: Record<string, string>;
  body: unknown;
  accessToken: string;
}

async function readBody(request: IncomingMessage): Promise<unknown> {
  const content = await buffer(request);
  const contentType = request.headers['content-type'] ?? '';
  if (contentType.startsWith('multipart/')) {
    const headers = { 'content-type': contentType };
    return new Response(new Uint8Array(content), { headers }).formData();
  }
  return content.length > 0 ? JSON.parse(content.toString()) : undefined;
}

export async function parseRequest(
  request: IncomingMessage,
): Promise<ReceivedRequest> {
  const url = new URL(request.url ?? '/', 'http://127.0.0.1');
  const requestLine = `${request.method} ${url.pathname}`;
  for (const route of routes) {
    const pattern = `^${route.name.replace(/\{\w+\}/, '([^/]+)')}$`;
    const match = requestLine.match(pattern);
    if (match) {
      return {
        route,
        id: match[1] ?? '',
        query: Object.fromEntries(url.searchParams),
        body: await readBody(request),
        accessToken: request.headers.authorization?.split(' ')[1] ?? '',
      };
    }
  }
  throw new Error(`The API stand-in has no route for ${requestLine}`);
}

function writeJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'content-type': 'application/json' });
  response.end(JSON.stringify(body));
}

export async function writeResult(
  response: ServerResponse,
  result: unknown,
): Promise<void> {
  if (result === undefined) {
    response.writeHead(204).end();
  } else if (result instanceof Blob) {
    response.writeHead(200, { 'content-type': result.type });
    response.end(new Uint8Array(await result.arrayBuffer()));
  } else {
    writeJson(response, 200, result);
  }
}

export function writeError(response: ServerResponse, error: HttpError): void {
  const { status, code, message, fields } = error;
  const body: Schemas['ErrorBody'] = { code, message, fields };
  writeJson(response, status, body);
}
