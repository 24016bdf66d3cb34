import type { AppPage } from './AppPage';
import { testCard } from './feeds';
import { importFiles } from './importFiles';

/** From Projects: makes a project, opens it, and imports a picture shot at noon on each day, such as "2025-03-14". */
export async function openProjectWith(
  app: AppPage,
  name: string,
  days: string[],
  { locked = false, picture = async () => testCard(600, 800) } = {},
) {
  await app.createProject(name, { locked });
  await app.projectRow(name).click();
  const files = days.map(async (day, index) =>
    (await picture(index))
      .withExif({ IFD2: { DateTimeOriginal: `${day.replaceAll('-', ':')} 12:00:00` } })
      .jpeg()
      .toBuffer(),
  );
  await importFiles(app, await Promise.all(files));
}

/** `count` days from the start of 2024, `step` days apart. */
export function days(count: number, step = 1): string[] {
  return Array.from({ length: count }, (_, index) =>
    new Date(Date.UTC(2024, 0, 1 + index * step)).toISOString().slice(0, 10),
  );
}
