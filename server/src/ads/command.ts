import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { openDatabase } from '../db/database';
import { exitWith } from '../failures';
import { createLog } from '../log';
import { databaseSettings, readSettings } from '../settings';
import { createAds, type Ads } from './createAds';

const USAGE = `Usage:
  npm run ads -w server -- add <image file> <https link> <description>
  npm run ads -w server -- list
  npm run ads -w server -- remove <id>`;

function parse([verb, subject, link, ...words]: string[]): (ads: Ads) => Promise<string> {
  if (verb === 'add' && subject && link) {
    // npm runs this in the workspace's folder, and the path was typed in another.
    const file = path.resolve(process.env.INIT_CWD ?? '', subject);
    return async (ads) => ads.add(await readFile(file), { link, description: words.join(' ') });
  }
  if (verb === 'remove' && subject && !link) return (ads) => ads.remove(subject).then(() => 'Removed.');
  if (verb === 'list' && !subject) {
    return async (ads) =>
      (await ads.list()).map((ad) => [ad.id, ad.link, ad.description].join('\t')).join('\n') || 'No ads.';
  }
  throw new Error(USAGE);
}

async function main() {
  const command = parse(process.argv.slice(2));
  const { db } = await openDatabase(readSettings(databaseSettings).DATABASE_URL, createLog('error'));
  console.log(await command(createAds(db)));
  await db.destroy();
}

await main().catch(exitWith);
