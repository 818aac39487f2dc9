import { z } from 'zod';

const required = (what: string): z.ZodString => z.string(`Set it to ${what}.`);

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// Express reads a number as a count of proxies, but the same digits in text as an address.
const trustProxySchema = z
  .string()
  .transform((text) => (/^\s*\d\s*$/.test(text) ? Number(text) : text.trim().split(/[\s,]+/)))
  .refine(
    (trusted) => !Array.isArray(trusted) || z.array(proxySchema).safeParse(trusted).success,
    "Set it to your proxies' addresses or subnets, such as 10.0.0.0/24, or to how many a request passes.",
  );

const settingsSchema = z.object({
  DATABASE_URL: required(
    'a database with PostGIS, such as postgres://user:password@host/name',
  ).regex(/^(postgres(ql)?:\/\/|socket:)/),
  REGION_DIR: required('a pack made by "npm run region:build"'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Set it to a mail server, such as smtps://user:password@mail.example.com.',
  }),
  MAIL_FROM: required('the address that sign-in codes and alerts come from'),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'Set it to the address at which phones reach it, such as https://ride.example.com.',
    })
    .optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  REDIS_URL: z.string().optional(),
  TRUST_PROXY: trustProxySchema.optional(),
  TILE_CACHE_DIR: z.string().optional(),
  TILE_CACHE_MB: z.coerce.number().int().min(1).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(({ path, message }) => `${String(path[0])} is missing or wrong. ${message}`)
      .join('\n'),
  );
}
