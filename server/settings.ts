import { z } from "zod";

function createIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a whole number from ${min} to ${max}, in digits only.`;
  // Number() alone would read "1.000", with a thousands separator, as 1.
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number({ error }).min(min).max(max));
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must be IP addresses or CIDR ranges, separated by commas.",
});

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: createIntegerSchema(0, 65_535).default(4780),
  // A phone that refreshes 50 favourites makes some 100 calls, and phones can share an address.
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1e9).default(600),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(z.array(proxyAddress))
    .default([]),
});

export interface ServerSettings {
  host: string;
  port: number;
  rateLimitPerMinute: number;
  /** Only these may say, in X-Forwarded-For, whose request they pass on. */
  trustedProxies: string[];
}

/** Throws an error that names the variable at fault. A blank variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const trimmed = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(`${String(path[0])} ${message}`);
  }
  return {
    host: data.HOST,
    port: data.PORT,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUSTED_PROXIES,
  };
}
