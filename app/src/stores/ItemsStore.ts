import { squareCrop } from '../domain/crop';
import { changesNothing, NO_EDIT, type Edit } from '../domain/edit';
import { editDrawing } from '../domain/editDrawing';
import type { MediaItem, Selection } from '../domain/media';
import type { Project } from '../domain/project';
import { countOf } from '../domain/wording';
import type { Core } from './createStores';

/** What a user can do to items, wherever they chose them. */
export class ItemsStore {
  /** What Viewer plays. It is too long to pass in a route. */
  playlist: Selection | null = null;

  constructor(private app: Core) {}

  /** Resolves once the user has answered, with that answer. The work goes on by itself. */
  async remove(selection: Selection, noun = 'item'): Promise<boolean> {
    const { dialogs, jobs, library } = this.app;
    const count = selection.ids.length;
    const confirmed = await dialogs.confirm({
      title: `Delete ${count === 1 ? `this ${noun}` : countOf(count, noun)}?`,
      message: 'There is no trash, so this cannot be undone.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (confirmed) {
      const title = `Deleting ${countOf(count, noun)}`;
      void jobs.run(title, (work) => library.items.remove(selection, work), "Couldn't delete; try again");
    }
    return confirmed;
  }

  async move(selection: Selection, to: Project) {
    const { jobs, library, notices } = this.app;
    const items = countOf(selection.ids.length, 'item');
    await jobs.run(
      `Moving ${items}`,
      async (work) => {
        await library.items.move(selection, to.id, work);
        notices.info(`Moved ${items} to ${to.name}`);
      },
      "Couldn't move; try again",
    );
  }

  saveEdit(item: MediaItem, edit: Edit, save = this.app.library.items.saveEdit): Promise<void> {
    const { ports } = this.app;
    const change = changesNothing(edit)
      ? null
      : { edit, drawing: editDrawing(item, edit, ports.images.measureText) };
    return save(item.id, change);
  }

  /** Each photo to the square at its middle, which can then be adjusted like any other edit. */
  async cropSquare(selection: Selection) {
    const { jobs, library, notices } = this.app;
    await jobs.run('Cropping', async ({ signal, progress }) => {
      const save = library.items.editor(selection.projectId);
      let cropped = 0;
      // Each is read at its turn, since the user may edit or delete the later ones meanwhile.
      for await (const [photo] of library.items.read(selection, 1)) {
        if (signal.aborted) return;
        if (photo?.kind !== 'photo') continue;
        const edit = photo.edited?.edit ?? NO_EDIT;
        await this.saveEdit(photo, { ...edit, crop: squareCrop(edit.crop, photo) }, save);
        progress(++cropped, selection.ids.length);
      }
      notices.info(
        cropped > 0 ? `Cropped ${countOf(cropped, 'photo')} square` : 'Only photos can be cropped.',
      );
    });
  }
}
