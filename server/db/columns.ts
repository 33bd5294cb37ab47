import {bigint, timestamp} from 'drizzle-orm/pg-core';

/** A moment, to the millisecond that a JavaScript Date holds. */
export const moment = () => timestamp({withTimezone: true, precision: 3});

export const counter = () => bigint({mode: 'number'});
