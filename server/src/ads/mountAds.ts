import { AD_IMAGE_PATH, routes } from '@photo-organizer/api';
import type { Hono } from 'hono';
import { idIn, type Router } from '../http/createRouter';
import type { Ads } from './createAds';

export function mountAds(app: Hono, on: Router, ads: Ads) {
  on(routes.ads, async () => ({ ads: await ads.list() }));

  app.get(AD_IMAGE_PATH, async (context) => {
    const { image, imageType } = await ads.image(idIn(context));
    return context.body(new Uint8Array(image), 200, {
      'Content-Type': imageType,
      'Cache-Control': 'public, max-age=31536000, immutable',
    });
  });
}
