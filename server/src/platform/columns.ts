import { timestamp, uuid } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';

/** Ids sort by the time of their making, so lists page by id. They are not secrets. */
export const newId = (): string => v7();

export const idColumn = () => uuid().primaryKey().$defaultFn(newId);
export const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });
export const createdAtColumn = () => timeColumn().notNull().defaultNow();
