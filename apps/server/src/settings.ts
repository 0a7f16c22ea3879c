import { z } from 'zod';

const count = z.coerce.number('must be a number').int('must be a whole number').min(0);

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({
    protocol,
    error: ({ input }) => `is ${input ? 'not valid' : 'missing'}. It looks like ${example}`,
  });
}

const limitsSchema = z.object({
  DAILY_PAGES: count.default(20_000),
  DAILY_PAGES_PER_ADDRESS: count.default(5000),
  DAILY_PAGES_PER_INSTALL: count.default(1000),
});
export type Limits = z.infer<typeof limitsSchema>;
export const DEFAULT_LIMITS = limitsSchema.parse({});

const settingsSchema = limitsSchema.extend({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host:5432/database'),
  HYLAFAX_URL: address(/^hylafax$/, 'hylafax://user:password@host:4559'),
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65_535).default(8080),
  TRUSTED_PROXIES: count.default(0),
  FAX_DIALS: count.min(1).default(5),
  FAX_REDIAL_SECONDS: count.min(1).max(3599).default(180),
  TESSDATA_PREFIX: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});
type Settings = z.infer<typeof settingsSchema>;

/** The settings, or a line for each that is wrong. An empty variable counts as unset. */
export function readSettings(env: NodeJS.Dict<string>): Settings | { problems: string[] } {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  return { problems: result.error.issues.map(({ path, message }) => `${path.join()} ${message}`) };
}
