import { z } from "zod";

const wholeNumber = (least: number, most: number): z.ZodCoercedNumber => {
  const error = `must be a whole number from ${least} to ${most}.`;
  return z.coerce.number({ error }).int().min(least).max(most);
};

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must be IP addresses or CIDR ranges, separated by commas.",
});

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65_535).default(4780),
  // A phone that refreshes 50 favourites makes some 100 calls, and phones can share an address.
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(600),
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
