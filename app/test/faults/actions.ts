import fc from 'fast-check';
import { resizedPhoto } from '../../src/domain/drawing';
import { GONE } from './Model';

const EDIT = { turns: 1, crop: { x: 0, y: 0, width: 1, height: 1 }, marks: [] };

const pick = (choices, index) => choices[index % choices.length];

/** The markers that make a whole JPEG, around the id. */
const tinyJpeg = (id) => Uint8Array.from([0xff, 0xd8, 0xff, 0xda, ...Buffer.from(id), 0xff, 0xd9]);

/** Some of a project's items. When `spread`, unknown ids between them put each in a batch of its own. */
function select(projects, { project, mask, spread }) {
  const from = pick(
    projects.filter(({ items }) => items.length > 0),
    project,
  );
  const chosen = from?.items.filter((_, at) => at === 0 || mask & (1 << at)).map(({ id }) => id) ?? [];
  const padding = Array.from({ length: spread ? 99 : 0 }, (_, at) => `unknown-${at}`);
  return { chosen, selection: { projectId: from?.id, ids: chosen.flatMap((id) => [id, ...padding]) } };
}

/** Allows an outcome while the task runs, and insists on it once the task has succeeded. */
async function attempt(allow, task) {
  allow(false);
  await task();
  allow(true);
}

async function relocate({ model, state }, ids, place, task) {
  await attempt((certain) => ids.forEach((id) => model.allowPlace(id, place, certain)), task).finally(() => {
    if (state.stopped) model.together = ids.map((id) => ({ id, place }));
  });
}

async function write({ library, ports, model }, project, origin) {
  const staged = library.intake.stage({
    projectId: project.id,
    format: 'jpg',
    capturedAt: ports.now().toISOString(),
    origin,
  });
  model.items.set(staged.id, { bytes: tinyJpeg(staged.id), places: [GONE] });
  try {
    await ports.files.write(staged.filePath, tinyJpeg(staged.id));
    model.allowPlace(staged.id, project.id);
    model.unadopted.add(staged);
    return { staged, facts: await library.intake.inspect(staged) };
  } catch (failure) {
    await library.intake.discard(staged);
    throw failure;
  }
}

async function add({ library, model, state }, { staged, facts }, origin) {
  try {
    await library.intake.add(staged, facts);
    model.allowPlace(staged.id, staged.projectId, true);
    model.unadopted.delete(staged);
  } finally {
    // A whole shot on disk must be adopted.
    if (state.stopped && origin === 'capture') model.allowPlace(staged.id, staged.projectId, true);
  }
}

function removeProjects(world, projects, task) {
  const ids = projects.flatMap(({ items }) => items.map(({ id }) => id));
  const allow = (certain) => projects.forEach(({ id }) => world.model.allowProject(id, GONE, certain));
  return relocate(world, ids, GONE, () => attempt(allow, task));
}

function update({ library, model }, { id, name, locked }, changes) {
  const allow = (certain) => model.allowProject(id, { name, locked, ...changes }, certain);
  return attempt(allow, () => library.projects.update(id, changes));
}

/** What a user can do, given the projects that they see and the one that they chose. */
export const ACTIONS = {
  capture: async (world, project) => add(world, await write(world, project, 'capture'), 'capture'),
  copy: async (world, project) => add(world, await write(world, project, 'copy'), 'copy'),
  rename: (world, project) => update(world, project, { name: `Renamed ${world.ports.newId()}` }),
  toggleLock: (world, project) => update(world, project, { locked: !project.locked }),
  removeProject: (world, project) =>
    removeProjects(world, [project], () => world.library.projects.remove(project.id)),
  deleteAll: (world, _project, projects) => removeProjects(world, projects, () => world.library.deleteAll()),

  async move(world, _project, projects, choice) {
    const { chosen, selection } = select(projects, choice);
    const to = pick(
      projects.filter(({ id }) => id !== selection.projectId),
      choice.mask,
    );
    if (to) await relocate(world, chosen, to.id, () => world.library.items.move(selection, to.id));
  },

  async remove(world, _project, projects, choice) {
    const { chosen, selection } = select(projects, choice);
    await relocate(world, chosen, GONE, () => world.library.items.remove(selection));
  },

  async edit({ library }, { items }, _projects, { mask, spread }) {
    const item = pick(items, mask);
    if (!item) return;
    await library.items.saveEdit(
      item.id,
      item.edited && spread ? null : { edit: EDIT, drawing: resizedPhoto(item.filePath, item) },
    );
  },

  async create({ library, model, ids }, _project, _projects, { spread: locked }) {
    const id = ids.peek();
    const draft = { name: `Project ${id}`, color: '#1384FF', locked };
    // If its file is cut off, the lock cannot be known.
    model.allowProject(id, { name: 'Recovered', locked: true });
    model.allowProject(id, draft);
    await library.projects.create(draft);
    model.projects.set(id, [draft]);
  },

  async captureIntoDeleted(world, project) {
    const shot = await write(world, project, 'capture');
    await ACTIONS.removeProject(world, project);
    world.model.allowProject(project.id, { name: 'Recovered', locked: project.locked });
    await add(world, shot, 'capture');
  },
};

export function perform(world, projects, choice) {
  const project = pick(projects, choice.project);
  return ACTIONS[project ? choice.action : 'create'](world, project, projects, choice);
}

const WEIGHTS = { capture: 3, move: 5, remove: 3, toggleLock: 3, edit: 2 };

export const choices = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 1 })),
  ),
  project: fc.nat(5),
  mask: fc.nat(15),
  spread: fc.boolean(),
});
