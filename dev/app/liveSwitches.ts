import { proxy } from "valtio";
import { SECOND } from "@/time";
import { SWITCHES_OFF, SWITCHES_PATH, switchesSchema, type Switches } from "../switches";

/** A copy of the dev server's switches that follows them as they change. */
export async function followSwitches(apiUrl: string): Promise<Switches> {
  const switches = proxy({ ...SWITCHES_OFF });
  const read = async (): Promise<void> => {
    if (!navigator.onLine) return;
    try {
      const reply = await fetch(apiUrl + SWITCHES_PATH);
      Object.assign(switches, switchesSchema.parse(await reply.json()));
    } catch {
      // The server is down or restarting, which the app itself reports.
    }
  };
  await read();
  setInterval(read, SECOND);
  return switches;
}
