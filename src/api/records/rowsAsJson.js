import { sql } from "drizzle-orm";

const AS_JSON = {
  json: (column) => sql`json(${column})`,
  boolean: (column) => sql`json(iif(${column}, 'true', 'false'))`,
};

/**
 * A field that holds the rows of `table` that meet `condition`, each as an object of `fields`.
 * SQLite hands them over as one JSON text, which is far quicker than carrying each value across
 * from its thread.
 */
export function rowsAsJson(table, fields, condition) {
  const pairs = Object.entries(fields).map(
    ([key, field]) => sql`${sql.raw(`'${key}'`)}, ${AS_JSON[field.dataType]?.(field) ?? field}`,
  );
  const row = sql`json_object(${sql.join(pairs, sql`, `)})`;
  return sql`(select json_group_array(${row}) from ${table} where ${condition})`.mapWith(
    JSON.parse,
  );
}
