import type { Files } from '../../ports/Files';
import type { Sql } from '../../ports/Sql';
export const createBrowserSql: (files: Files) => Sql = () => ({}) as Sql;
