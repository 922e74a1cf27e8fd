import { isOnline } from "@/connectivity";
import type { Entry } from "@/forecast/cache/entries";
import type { Parts } from "@/forecast/cache/parts";
import { services } from "@/services";
import { MINUTE } from "@/time";

/** A screen that mounts again this soon after a failure shows it, and does not ask again. */
const REST_AFTER_FAILURE = MINUTE;

/** Some parts of one cache entry, and how to get them from the server. */
export interface Feed {
  entry: Entry;
  names: readonly string[];
  /** The parts that are missing or out of date. */
  due(parts: Parts, now: number): readonly string[];
  download(names: readonly string[]): Promise<Parts>;
}

async function receive(feed: Feed, names: readonly string[]): Promise<void> {
  const { requests, failures } = feed.entry.state;
  for (const name of names) delete failures[name];
  try {
    feed.entry.add(await feed.download(names));
  } catch (error) {
    const { message } = error as Error;
    for (const name of names) failures[name] = { message, at: services().clock.now() };
  }
  for (const name of names) delete requests[name];
}

/** A part has one request at a time, which callers share, so replies cannot overtake each other. */
async function request(feed: Feed, choose: (now: number) => readonly string[]): Promise<void> {
  if (feed.names.length === 0) return;
  await feed.entry.open();
  if (!isOnline()) return;
  const { requests } = feed.entry.state;
  const names = choose(services().clock.now());
  const unasked = names.filter((name) => !requests[name]);
  if (unasked.length > 0) {
    const receiving = receive(feed, unasked);
    for (const name of unasked) requests[name] = receiving;
  }
  await Promise.all(names.map((name) => requests[name]));
}

function requestWanting(feed: Feed, rest: number): Promise<void> {
  return request(feed, (now) => {
    const { parts, failures } = feed.entry.state;
    const due = feed.due(parts, now);
    return feed.names.filter((name) => {
      const failure = failures[name];
      return failure ? Math.abs(now - failure.at) >= rest : due.includes(name);
    });
  });
}

/** Fetches what is due, unless it has only just failed. None of these three rejects. */
export function load(feed: Feed): Promise<void> {
  return requestWanting(feed, REST_AFTER_FAILURE);
}

/** Fetches what is due or has failed. */
export function catchUp(feed: Feed): Promise<void> {
  return requestWanting(feed, 0);
}

/** Fetches everything, however fresh. */
export function reload(feed: Feed): Promise<void> {
  return request(feed, () => feed.names);
}
