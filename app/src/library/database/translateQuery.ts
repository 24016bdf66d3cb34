import type { SqlValue } from '../../ports/Sql';

interface Schema {
  required?: readonly string[];
  properties: Record<string, { type?: unknown } | undefined>;
}

interface Query {
  selector: object;
  sort: Record<string, string | undefined>[];
}

const COMPARISONS: Record<string, string> = {
  $eq: '=',
  $ne: '<>',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};
const SCALARS: Record<string, string> = {
  string: 'string',
  number: 'number',
  integer: 'number',
  boolean: 'boolean',
};

/** A field of the document. SQLite uses an index only where a query spells its expression the same way. */
export function field(name: string, row?: string): string {
  return `${row ? `${row}.` : ''}data ->> '$.${name}'`;
}

export const columnOf = (name: string, primaryKey: string) => (name === primaryKey ? 'id' : field(name));

function join(parts: (string | null)[], operator: 'AND' | 'OR'): string | null {
  if (parts.includes(null)) return null;
  return parts.length > 0 ? `(${parts.join(` ${operator} `)})` : String(operator === 'AND');
}

/**
 * A query's clauses, or null where SQL might answer differently from RxDB. The two disagree on nulls,
 * arrays and mixed types, so only required scalar fields and operands of their own type are taken.
 */
export function translateQuery(schema: Schema, primaryKey: string, query: Query) {
  const parameters: SqlValue[] = [];
  const typeOf = (name: string) => {
    const type = schema.properties[name]?.type;
    return typeof type === 'string' && schema.required?.includes(name) ? SCALARS[type] : undefined;
  };

  function comparison(name: string, operator: string, operand: unknown): string | null {
    const fits = (value: unknown) => typeof value === typeOf(name);
    if (operator === '$in' && Array.isArray(operand) && operand.every(fits)) {
      parameters.push(JSON.stringify(operand));
      return `${columnOf(name, primaryKey)} IN (SELECT value FROM json_each(?))`;
    }
    const sign = COMPARISONS[operator];
    if (!sign || !fits(operand)) return null;
    parameters.push(typeof operand === 'string' ? operand : Number(operand));
    return `${columnOf(name, primaryKey)} ${sign} ?`;
  }

  function condition(selector: object): string | null {
    const parts = Object.entries(selector).map(([key, value]: [string, unknown]) => {
      if (key === '$and' || key === '$or') {
        return join((value as object[]).map(condition), key === '$and' ? 'AND' : 'OR');
      }
      if (!typeOf(key) || typeof value !== 'object' || value === null) return null;
      return join(
        Object.entries(value).map(([operator, operand]) => comparison(key, operator, operand)),
        'AND',
      );
    });
    return join(parts, 'AND');
  }

  const where = condition(query.selector);
  const sort = query.sort.flatMap((part) => Object.entries(part));
  if (where === null || !sort.every(([name]) => typeOf(name))) return null;
  const order = sort.map(([name, way]) => `${columnOf(name, primaryKey)} ${way === 'desc' ? 'DESC' : 'ASC'}`);
  return { where, orderBy: order.join(', '), parameters };
}
