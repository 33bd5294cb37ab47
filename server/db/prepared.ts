import type {Db} from '.';

/** Builds a hot query once a database instead of on every call. */
export function preparedQuery<Prepared>(
  name: string,
  build: (db: Db) => {prepare(name: string): Prepared},
) {
  const built = new WeakMap<Db, Prepared>();
  return (db: Db) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query;
  };
}
