interface Listener {
  hover(over: boolean): void;
  drop(files: File[]): void;
}

/** A folder stands for all that is in it, apart from the hidden files that systems leave there. */
async function filesOf(entry: FileSystemEntry): Promise<File[]> {
  if (entry.isFile) return [await new Promise((...settle) => (entry as FileSystemFileEntry).file(...settle))];
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const found: File[][] = [];
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((...settle) => reader.readEntries(...settle));
    if (batch.length === 0) return found.flat();
    for (const child of batch) if (!child.name.startsWith('.')) found.push(await readableFilesOf(child));
  }
}

/** What cannot be read comes through as an empty file, so that the import names it. */
const readableFilesOf = (entry: FileSystemEntry) => filesOf(entry).catch(() => [new File([], entry.name)]);

async function droppedFiles({ items }: DataTransfer): Promise<File[]> {
  // Items can be read only during the event, so each is taken before anything is awaited.
  const found = Array.from(items, async (item) => {
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory ? readableFilesOf(entry) : (item.getAsFile() ?? []);
  });
  return (await Promise.all(found)).flat();
}

/** Takes every drop of files on the window, since the browser would otherwise leave the app to show them. */
export function watchDrops(): (listener: Listener) => () => void {
  let listeners: Listener[] = [];
  let startedInside = false;

  function onFiles(
    type: 'dragover' | 'dragleave' | 'drop',
    handle: (data: DataTransfer, to: unknown) => void,
  ) {
    window.addEventListener(type, (event) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      // A picture dragged from the page counts as a file too.
      if (!startedInside) handle(event.dataTransfer, event.relatedTarget);
    });
  }

  window.addEventListener('dragstart', (event) => (startedInside = !event.defaultPrevented));
  window.addEventListener('dragend', () => (startedInside = false));
  onFiles('dragover', (data) => {
    data.dropEffect = listeners.length > 0 ? 'copy' : 'none';
    listeners.at(-1)?.hover(true);
  });
  onFiles('dragleave', (_, to) => listeners.at(-1)?.hover(to !== null));
  onFiles('drop', (data) => {
    const listener = listeners.at(-1);
    if (!listener) return;
    listener.hover(false);
    void droppedFiles(data).then((files) => listener.drop(files));
  });

  return (listener) => {
    listeners.push(listener);
    return () => (listeners = listeners.filter((other) => other !== listener));
  };
}
