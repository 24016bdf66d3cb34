import { Header, Parser, Pax } from 'tar';

/** A tar's files as node-tar reads them, in order. */
export function untar(bytes) {
  const files = [];
  return new Promise((resolve, reject) => {
    const onReadEntry = (entry) =>
      files.push(entry.concat().then((content) => ({ name: entry.path, mtime: entry.mtime, content })));
    new Parser({ strict: true, onReadEntry })
      .on('end', () => resolve(Promise.all(files)))
      .on('error', reject)
      .end(Buffer.from(bytes));
  });
}

/** What node-tar writes before a file's content. */
export function tarHeader(path, size) {
  const header = new Header({ path, size, type: 'File', mode: 0o644, mtime: new Date(0) });
  const needsPax = header.encode();
  return Buffer.concat(needsPax ? [new Pax({ path, size }).encode(), header.block] : [header.block]);
}

export function tarOf(files) {
  const blocks = files.flatMap(({ name, content }) => [
    tarHeader(name, content.length),
    content,
    Buffer.alloc(-content.length & 511),
  ]);
  return Buffer.concat([...blocks, Buffer.alloc(1024)]);
}
