import { untar } from '../../app/test/support/referenceTar';

/** Each item's fields in a backup, with the bytes of its file and thumbnail, as node-tar reads them. */
export async function backupItems(tar) {
  const files = new Map((await untar(tar)).map(({ name, content }) => [name, content]));
  return JSON.parse(files.get('Items/000001.json')).map((item) => ({
    ...item,
    file: files.get(item.file),
    thumbnail: files.get(item.thumbnail),
  }));
}
