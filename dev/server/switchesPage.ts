import type { Station } from "@/station";
import { allStations } from "@/stations/catalogue";
import { SWITCHES_OFF, SWITCHES_PATH, switchesSchema, type Switches } from "../switches";

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; }
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem;
    background: light-dark(#f2f5f8, #07131d); color: light-dark(#0c1f2e, #eaf2f8); }
  h1 { margin: 0; font-size: 1.5rem; }
  p, small { color: light-dark(#4a5f70, #9db2c3); }
  small { display: block; }
  form { padding: 0 1rem; border-radius: 1rem; background: light-dark(#fff, #112434); }
  label, footer { display: flex; gap: 1rem; align-items: center; justify-content: space-between;
    padding: 0.75rem 0; }
  label + label { border-top: 1px solid light-dark(#d9e1e8, #263c4f); }
  input, select, button { flex: none; box-sizing: border-box; width: 12.5rem; max-width: 55%;
    height: 2.75rem; padding: 0 0.5rem; font: inherit; }
  input[type="checkbox"] { width: 1.5rem; accent-color: light-dark(#0b62a8, #62b4f5); }`;

const SCRIPT = `
  const form = document.querySelector("form");
  const notice = document.querySelector("output");

  async function save(change) {
    try {
      const response = await fetch("${SWITCHES_PATH}", {
        method: "PATCH",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(change),
      });
      notice.value = response.ok ? "Saved." : (await response.json()).message;
    } catch {
      notice.value = "Not saved: the dev server is not answering.";
    }
  }

  function valueOf({ type, checked, value }) {
    if (type === "checkbox") return checked;
    return type === "number" ? Number(value) : value.trim() || null;
  }

  form.onchange = ({ target }) => save({ [target.name]: valueOf(target) });
  document.querySelector("button").onclick = () =>
    save(${JSON.stringify(SWITCHES_OFF)}).then(() => location.reload());`;

function row(title: string, hint: string, control: string): string {
  return `<label><span>${title}<small>${hint}</small></span>${control}</label>`;
}

/** Station ids are URL-safe, so they need no escaping. */
function formatExamplePath(matches: (station: Station) => boolean): string {
  return `<code>/station/${allStations().find(matches)?.id}/surf</code>`;
}

/** Every value has passed the switches' schema, so none can hold markup. */
export function switchesPage(switches: Switches): string {
  const checkbox = (name: "offline" | "refuseSuggestions"): string =>
    `<input type="checkbox" name="${name}"${switches[name] ? " checked" : ""}>`;
  const select = (name: "failing" | "weather"): string => {
    const options = switchesSchema.shape[name].options.map(
      (option) => `<option${option === switches[name] ? " selected" : ""}>${option}</option>`,
    );
    return `<select name="${name}">${options.join("")}</select>`;
  };
  const delay = `<input type="number" name="delay_ms" min="0" step="500" value="${switches.delay_ms}">`;
  const clock = `<input name="clock" placeholder="Real time" value="${switches.clock ?? ""}">`;

  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Foreshore dev switches</title>
<style>${STYLE}</style>
<main>
  <h1>Foreshore dev switches</h1>
  <p>Changes apply at once, and last until the dev server stops.</p>
  <form autocomplete="off">
    ${row("Offline", "Drops connections, and tells the app that it has no network", checkbox("offline"))}
    ${row("Refuse suggestions", "Answers 503 to each one", checkbox("refuseSuggestions"))}
    ${row("Failing calls", "These answer 500", select("failing"))}
    ${row("Delay", "Milliseconds before each answer", delay)}
    ${row("Sample weather", "Shown until model files are imported", select("weather"))}
    ${row("Hold the clock at", "Such as 2027-03-28T08:00:00Z", clock)}
  </form>
  <footer><output></output><button>Reset all</button></footer>
  <p>Two states depend on the station. In the app, open
    ${formatExamplePath(({ gauge }) => gauge === null)} for no tide gauge, and
    ${formatExamplePath(({ seawardBearing_deg }) => seawardBearing_deg === null)} for no shore bearing.</p>
</main>
<script type="module">${SCRIPT}</script>
</html>`;
}
