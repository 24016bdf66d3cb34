import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { filesUnder } from '../standIns/nodeFiles';
import { contents, current } from '../support/contents';

export const GONE = 'gone';

/** What the library may hold. Something that the user saw succeed leaves one outcome, and a fault two. */
export class Model {
  /** For each item, its bytes and the projects that it may be in. */
  items = new Map();
  /** For each project, the names and locks that it may have. */
  projects = new Map();
  /** Items of a job that was stopped, which the next start must finish or never have begun. */
  together = [];
  /** Whole staged files that got no row. The next start may adopt them, whatever became of their project. */
  unadopted = new Set();

  copy() {
    const copy = new Model();
    copy.items = new Map(Array.from(this.items, ([id, item]) => [id, { ...item }]));
    copy.projects = new Map(this.projects);
    return copy;
  }

  allowPlace(id, place, certain) {
    const item = this.items.get(id);
    item.places = certain ? [place] : [...item.places, place];
  }

  allowProject(id, state, certain) {
    const earlier = this.projects.get(id) ?? (certain ? [] : [GONE]);
    // A delete that failed may still be finished at the next start.
    this.projects.set(id, [...earlier.filter((each) => !certain || each === GONE), state]);
  }

  /** Holds at any moment, even just after a fault. */
  checkRows(projects) {
    for (const [id, states] of this.projects) {
      const project = projects.find((each) => each.id === id);
      const fits = (state) =>
        project
          ? state !== GONE && project.name.startsWith(state.name) && project.locked === state.locked
          : state === GONE;
      assert.ok(states.some(fits), `Project ${id} is none of ${JSON.stringify(states)}`);
    }
    assert.deepEqual(
      projects.filter(({ id }) => !this.projects.has(id)),
      [],
    );

    const items = projects.flatMap((project) => project.items);
    const placeOf = (id) => items.find((item) => item.id === id)?.projectId ?? GONE;
    for (const [id, { places }] of this.items) {
      assert.ok(places.includes(placeOf(id)), `Item ${id} is ${placeOf(id)}, not ${places.join(' or ')}`);
    }
    assert.deepEqual(
      items.filter(({ id }) => !this.items.has(id)),
      [],
    );
    assert.ok(
      new Set(this.together.map(({ id, place }) => placeOf(id) === place)).size <= 1,
      'A stopped job was left half done',
    );
  }

  /** Holds after a restart. */
  async checkAll(library, root) {
    const projects = await contents(library);
    for (const { projectId } of this.unadopted) {
      if (this.projects.get(projectId).includes(GONE))
        this.allowProject(projectId, { name: 'Recovered', locked: true });
    }
    this.checkRows(projects);
    const read = (file) => fs.readFileSync(path.join(root, file));

    const owned = [];
    for (const { id, locked, items, itemCount, cover } of projects) {
      assert.equal(itemCount, items.length);
      assert.equal(cover?.id, locked ? undefined : items[0]?.id);
      const months = await library.items.months(id);
      assert.equal(
        months.reduce((sum, { count }) => sum + count, 0),
        items.length,
      );
      // If the database were lost now, this file would decide.
      if (locked) assert.doesNotMatch(String(read(`media/${id}/project.json`)), /"locked":false.*}$/);
      for (const item of items) {
        assert.equal(item.filePath, `media/${id}/${item.id}.jpg`);
        assert.ok(
          read(item.filePath).equals(this.items.get(item.id).bytes),
          `Item ${item.id} has other bytes`,
        );
        owned.push(item.filePath, item.thumbPath, ...(item.edited ? [item.edited.filePath] : []));
      }
    }
    assert.equal(
      current(library.bytesUsed$),
      [...owned, ...filesUnder(root).filter((file) => file.startsWith('damaged/'))].reduce(
        (sum, file) => sum + read(file).length,
        0,
      ),
    );

    const expected = [...owned, ...projects.map(({ id }) => `media/${id}/project.json`)];
    const present = filesUnder(root).filter((file) => !/^(SQLite|damaged)\//.test(file));
    assert.equal(present.join('\n'), expected.sort().join('\n'));
  }
}
