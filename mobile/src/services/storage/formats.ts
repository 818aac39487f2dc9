import type { Steps } from '@dustline/core/steps';
import { jsonInSteps } from '@dustline/core/text/jsonInSteps';

/** The first makes format 2 of format 1, and so on. A kind with none is in format 1. */
export type Migrations = readonly ((earlier: never) => unknown)[];

const withFormat = (value: unknown, migrations: Migrations): object => ({
  format: migrations.length + 1,
  value,
});

export const encode = (value: unknown, migrations: Migrations): string =>
  JSON.stringify(withFormat(value, migrations));

export const encodeInSteps = (value: unknown, migrations: Migrations): Steps<string> =>
  jsonInSteps(withFormat(value, migrations));

export function decode<Value>(text: string, migrations: Migrations): Value {
  const { format, value } = JSON.parse(text) as { format: number; value: unknown };
  if (!(format <= migrations.length + 1))
    throw new Error(`Stored format ${format} needs a newer Dustline.`);
  return migrations
    .slice(format - 1)
    .reduce((earlier, next) => next(earlier as never), value) as Value;
}
