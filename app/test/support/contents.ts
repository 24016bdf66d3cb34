/** The value that one of the library's states has now. */
export function current(state$) {
  let value;
  state$.subscribe((latest) => (value = latest)).unsubscribe();
  return value;
}

/** Every project with its items, newest first, read as the grid reads them. It opens the locked ones. */
export async function contents(library) {
  const projects = [...current(library.projects.all$)].sort((a, b) => a.sortIndex - b.sortIndex);
  await library.locks.unlock(
    projects.map(({ id }) => id),
    'Look at everything',
  );
  return Promise.all(
    projects.map(async (project) => {
      const months = await library.items.months(project.id);
      const pages = months.map((month) => library.items.page(project.id, month, 0, month.count + 1));
      return { ...project, items: (await Promise.all(pages)).flat() };
    }),
  );
}
