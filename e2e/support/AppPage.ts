import { expect, type Page } from '@playwright/test';

type Name = string | RegExp;

/** What a user does, and what the app has stored. */
export class AppPage {
  constructor(readonly page: Page) {}

  async open() {
    await this.page.goto('/');
    await this.control('New project').waitFor();
  }

  control(name: Name) {
    const roles = ['button', 'radio', 'switch', 'checkbox', 'link'] as const;
    return roles
      .map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((any, one) => any.or(one));
  }

  /** Where a sheet repeats a name, the sheet's is last. */
  async press(...names: Name[]) {
    for (const name of names) await this.control(name).last().click();
  }

  field(label: Name) {
    return this.page.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea')).last();
  }

  text(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  projectRow(name: string) {
    return this.page
      .getByRole('button')
      .and(this.page.locator(`[aria-label^=${JSON.stringify(`${name}, `)}]`));
  }

  get tiles() {
    return this.control(/^(Photo|Video), /);
  }

  /** From Projects, and back to it. */
  async createProject(name: string, { locked = false } = {}) {
    await this.press('New project');
    await this.field('Name').fill(name);
    if (locked) await this.press('Lock project');
    await this.press('Save');
    await expect(this.field('Name')).toBeHidden();
  }

  /** From Camera: takes photos and waits until they are stored. */
  async shoot(count = 1) {
    const before = (await this.storedMedia()).length;
    for (let shot = 0; shot < count; shot++) await this.press('Take photo');
    await expect.poll(() => this.storedMedia()).toHaveLength(before + count);
  }

  /** Every file under a folder of the origin-private file system. */
  storedFiles(folder = ''): Promise<{ path: string; size: number }[]> {
    return this.page.evaluate(async (wanted) => {
      const found: { path: string; size: number }[] = [];
      const folders = [{ prefix: '', handle: await navigator.storage.getDirectory() }];
      for (const { prefix, handle } of folders) {
        // The app may move or delete an entry while this looks.
        for (const entry of await Array.fromAsync(handle.values()).catch(() => [])) {
          const path = prefix + entry.name;
          if (entry.kind === 'directory') folders.push({ prefix: `${path}/`, handle: entry });
          else if (path.startsWith(wanted)) {
            const file = await entry.getFile().catch(() => null);
            if (file) found.push({ path, size: file.size });
          }
        }
      }
      return found.sort((a, b) => a.path.localeCompare(b.path));
    }, folder);
  }

  /** The originals: `media/<projectId>/<mediaId>.<ext>`. */
  async storedMedia() {
    return (await this.storedFiles('media/')).filter(({ path }) =>
      /^media\/[\w-]{36}\/[\w-]{36}\.\w+$/.test(path),
    );
  }

  async readStored(path: string): Promise<Buffer> {
    const base64 = await this.page.evaluate(async (names) => {
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
      const file = await (await folder.getFileHandle(names.at(-1) ?? '')).getFile();
      return new Uint8Array(await file.arrayBuffer()).toBase64();
    }, path.split('/'));
    return Buffer.from(base64, 'base64');
  }
}
