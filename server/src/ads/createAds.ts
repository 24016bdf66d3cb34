import { adSchema, idSchema, type Ad } from '@photo-organizer/api';
import { imageMeta } from 'image-meta';
import * as v from 'valibot';
import type { Db } from '../db/database';
import { Refusal } from '../Refusal';

const MAX_ADS = 20;
const MAX_IMAGE_KB = 200;
const IMAGE_TYPES: Record<string, string> = { png: 'image/png', jpg: 'image/jpeg', webp: 'image/webp' };

function typeOf(image: Buffer): string | undefined {
  try {
    return IMAGE_TYPES[imageMeta(image).type ?? ''];
  } catch {
    return undefined;
  }
}

const noSuchAd = () => new Refusal('not_found', 'There is no ad with that id.');

export function createAds(db: Db) {
  const list = (): Promise<Ad[]> =>
    db.selectFrom('ad').select(['id', 'description', 'link']).orderBy('createdAt').execute();

  return {
    list,

    image: (id: string) =>
      db
        .selectFrom('ad')
        .select(['image', 'imageType'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow(noSuchAd),

    async add(image: Buffer, details: Omit<Ad, 'id'>): Promise<string> {
      const checked = v.parse(v.omit(adSchema, ['id']), details);
      if (image.length > MAX_IMAGE_KB * 1000) throw new Error(`The image is over ${MAX_IMAGE_KB} kB.`);
      const imageType = typeOf(image);
      if (!imageType) throw new Error('The image must be a PNG, JPEG or WebP file.');
      if ((await list()).length >= MAX_ADS) throw new Error(`There are ${MAX_ADS} ads. Remove one first.`);
      const added = db.insertInto('ad').values({ ...checked, image, imageType });
      return (await added.returning('id').executeTakeFirstOrThrow()).id;
    },

    async remove(id: string) {
      if (!v.is(idSchema, id)) throw noSuchAd();
      await db.deleteFrom('ad').where('id', '=', id).returning('id').executeTakeFirstOrThrow(noSuchAd);
    },
  };
}

export type Ads = ReturnType<typeof createAds>;
