import type { BrowserContext } from '@playwright/test';
import { isStray } from './isStray';

/** Collects, from every page of the context, each warning, error and stray request. */
export function watch(context: BrowserContext, site: string): string[] {
  const complaints: string[] = [];
  context.on(
    'request',
    (request) => isStray(request, site) && complaints.push(`Stray request: ${request.url()}`),
  );
  context.on('weberror', (thrown) => complaints.push(thrown.error().stack ?? thrown.error().message));
  context.on('console', (line) => ['warning', 'error'].includes(line.type()) && complaints.push(line.text()));
  return complaints;
}
