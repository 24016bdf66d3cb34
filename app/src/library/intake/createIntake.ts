import type { EditedCopy } from '../../domain/media';
import { toItem, type ItemDocument } from '../database/schemas';
import { checkedTime } from '../items/newItem';
import { eraseRemovedItems } from '../jobs/removeItems';
import { settledRows } from '../jobs/settle';
import type { Intake, Known, MediaFacts, Staged } from '../Library';
import type { Parts } from '../openParts';
import { derivedPaths, isCapture, stagedFor } from '../paths';
import { reviveProject } from '../projects/saveProject';
import { batches, forAll, undoOnFailure } from '../tasks';
import { admit, rowFor, removeStaged } from './admit';
import { giveBackDetails, giveBackFiles } from './giveBack';
import { inspect, nullIfUnreadable } from './inspect';

const BULK_DELAY_MS = 300;

/** Shots pressed within one millisecond each get their own, so that a burst keeps its order. */
function createShotClock() {
  let last = { asked: NaN, given: NaN };
  return (asked: number) => {
    last = { asked, given: asked >= last.asked && asked <= last.given ? last.given + 1 : asked };
    return last.given;
  };
}

export function createIntake(parts: Parts): Intake {
  const { ports, files, database, catalog, gate, arriving } = parts;
  const shotTime = createShotClock();

  async function addCapture(staged: Staged, facts: MediaFacts): Promise<ItemDocument> {
    await reviveProject(parts, staged.projectId);
    return addNew(staged, facts);
  }

  async function addCopy(staged: Staged, facts: MediaFacts): Promise<ItemDocument> {
    catalog.require(staged.projectId);
    // A restored item keeps its id, which a half-deleted item may still hold.
    await eraseRemovedItems(parts);
    const [existing] = await settledRows(parts, [staged.id]);
    if (!existing) return addNew(staged, facts);
    const item = await rowFor(parts, staged, facts);
    await giveBackFiles(parts, existing, staged, item);
    return item;
  }

  async function addNew(staged: Staged, facts: MediaFacts): Promise<ItemDocument> {
    const edited = facts.edited && (await takeEditedCopy(staged, facts.edited).catch(nullIfUnreadable));
    const item = await rowFor(parts, staged, { ...facts, edited });
    await admit(parts, staged, item);
    return item;
  }

  async function takeEditedCopy({ id, thumbPath }: Staged, copy: EditedCopy): Promise<EditedCopy> {
    const filePath = derivedPaths(id).editPath;
    await ports.images.thumbnail(copy.filePath, 'photo', thumbPath);
    await files.remove(filePath);
    await files.move(copy.filePath, filePath);
    return { ...copy, filePath, sizeBytes: (await files.size(filePath)) ?? 0 };
  }

  /** Only what is still arriving is removed, so discarding an item that was added harms nothing. */
  async function discard(staged: Staged) {
    if (!arriving.delete(staged.filePath)) return;
    const sharesFiles = !isCapture(staged) && (await database.items.get(staged.id));
    await (sharesFiles ? files.remove(staged.filePath) : removeStaged(parts, staged));
  }

  function adder(delayMs: number): Intake['add'] {
    return (staged, facts) => {
      const add = async () => toItem(await (isCapture(staged) ? addCapture : addCopy)(staged, facts));
      return catalog.change(() => undoOnFailure(add, () => discard(staged)), delayMs);
    };
  }

  const intake: Intake = {
    stage({ projectId, format, capturedAt, origin, id = ports.newId() }) {
      const asked = Date.parse(checkedTime(capturedAt));
      const staged = stagedFor({
        origin,
        time: origin === 'capture' ? shotTime(asked) : asked,
        projectId,
        id,
        format,
      });
      arriving.add(staged.filePath);
      if (origin === 'capture') gate.expectShot(id);
      return staged;
    },

    inspect: (staged) => inspect(parts, staged),
    discard,

    add: adder(0),
    inBulk: (task) => task({ ...intake, add: adder(BULK_DELAY_MS) }).finally(() => catalog.catchUp()),

    async known(ids) {
      const known = new Map<string, Known>();
      for (const batch of batches(ids)) {
        await catalog.change(async () =>
          forAll(await settledRows(parts, batch), async ({ id, filePath, sizeBytes, addedAt }) => {
            known.set(id, { addedAt, sizeBytes, hasFile: (await files.size(filePath)) === sizeBytes });
          }),
        );
      }
      return known;
    },

    giveBackDetails: (earlier) => giveBackDetails(parts, earlier),

    findBySize(projectId) {
      gate.requireOpen(projectId);
      return async (sizeBytes) =>
        (await catalog.change(() => database.items.ofSize(projectId, sizeBytes))).map(toItem);
    },
  };
  return intake;
}
