import { z } from "zod";
import { withDeadline } from "@/deadline";
import { FORECAST_DAYS, forecastReplySchema } from "@/forecastSchema";
import type { Services } from "@/services";
import { tidesReplySchema } from "@/tidesSchema";
import { SECOND } from "@/time";

const TIMEOUT = 15 * SECOND;

const UNREACHABLE = "The server could not be reached.";
const TOO_SLOW = "The server took too long to answer.";
const UNREADABLE = "The reply could not be read. On public Wi-Fi, you may need to sign in first.";

const refusalSchema = z.object({ message: z.string().min(1).max(200) });

interface Answer {
  status: number;
  /** Undefined when it is not whole JSON. */
  body: unknown;
}

async function exchange(url: string, request: RequestInit): Promise<Answer> {
  const response = await fetch(url, request).catch((cause: unknown) => {
    throw new Error(UNREACHABLE, { cause });
  });
  return { status: response.status, body: await response.json().catch(() => undefined) };
}

function reasonFor({ status, body }: Answer): string {
  if (status < 400) return UNREADABLE;
  const refusal = refusalSchema.safeParse(body);
  return refusal.success ? refusal.data.message : `The server answered with error ${status}.`;
}

async function call(url: string, expectedStatus: number, request?: RequestInit): Promise<unknown> {
  const controller = new AbortController();
  const pending = exchange(url, { ...request, signal: controller.signal });
  const answer = await withDeadline(pending, TIMEOUT, () => null);
  if (!answer) {
    controller.abort();
    throw new Error(TOO_SLOW);
  }
  if (answer.status !== expectedStatus) throw new Error(reasonFor(answer));
  return answer.body;
}

async function read<Reply>(url: string, schema: z.ZodType<Reply>): Promise<Reply> {
  const reply = schema.safeParse(await call(url, 200));
  if (!reply.success) throw new Error(UNREADABLE, { cause: reply.error });
  return reply.data;
}

export function createHttpApi(baseUrl: string): Pick<Services, "forecasts" | "suggestions"> {
  const root = baseUrl.trim().replace(/\/+$/, "");
  const stationUrl = (id: string): string => `${root}/stations/${encodeURIComponent(id)}`;
  return {
    forecasts: {
      forecast: (id) =>
        read(`${stationUrl(id)}/forecast?days=${FORECAST_DAYS}`, forecastReplySchema),
      tides: (id, from, to) =>
        read(`${stationUrl(id)}/tides?from=${from}&to=${to}`, tidesReplySchema),
    },
    suggestions: {
      async send(suggestion) {
        await call(`${root}/suggestions`, 201, {
          method: "POST",
          headers: { "Content-Type": "application/json" },
          body: JSON.stringify(suggestion),
        });
      },
    },
  };
}
