import type { HelpTopic } from "@/help/helpTopics";

export const MORE_TAB_TOPICS: readonly HelpTopic[] = [
  {
    id: "sky",
    title: "Sun & Moon",
    icon: "theme-light-dark",
    body: `
These times are worked out on your phone, for a level horizon.

- **First and last light:** the sun is 6° below the horizon, and you can just do without a torch.
- **Azimuth:** the bearing from true north at which the sun or moon rises or sets. East is 90°.
- **Upper transit:** the moon is at its highest. At the **lower transit** it is on the far side of the Earth.
- **Illumination:** how much of the moon's face is lit.

The moon rises about 50 minutes later each day, so about once a month a day has no moonrise, moonset or transit.

## Eclipses

An eclipse is listed when part of it happens above this station's horizon. Never look at the sun without eclipse glasses.
`,
  },
  {
    id: "barometer",
    title: "Barometer",
    icon: "gauge",
    body: `
The graph shows sea-level pressure over 48 hours: a day back and a day ahead.

## The trend

Pressure is rising or falling when it has changed by more than 1 hPa (0.03 inHg) in 3 hours. Otherwise it is steady.

## The fishing barometer

It follows an angler's rule of thumb.

- **Poor:** under 1000 hPa (29.53 inHg), or a change of over 3.5 hPa (0.10 inHg) in 3 hours.
- **Good:** falling slowly.
- **Fair:** steady or rising slowly.

A fast fall often comes before a gale.
`,
  },
  {
    id: "wind",
    title: "Wind",
    icon: "weather-windy",
    body: `
**Land** is the wind on the coast. **Sea** is the wind about 10 km (6 miles) out, where it is usually stronger.

Speed is the average, 10 metres (33 feet) up. Gusts are brief peaks. The letters say where the wind comes from, and the arrow points where it goes.

## Beaufort force

- **0 and 1:** calm or light air
- **2 and 3:** light or gentle breeze
- **4 and 5:** moderate or fresh breeze
- **6 and 7:** strong breeze or near gale, hard going for small boats
- **8 and 9:** gale
- **10 to 12:** storm to hurricane force

The condition says what that force usually looks like. For forecast wave heights, see Marine.
`,
  },
  {
    id: "weather",
    title: "Weather",
    icon: "weather-partly-cloudy",
    body: `
This is the weather on the coast. Swipe the table sideways for more columns.

- **Feels** allows for wind and humidity, in the shade.
- **Rain** is what falls in the hour before the time shown. Snow counts as melted water.
- **Cloud** is the share of the sky that is covered.
- **Visibility** goes up to about 24 km (15 miles), which means clear air.
- **Dew point** is the temperature at which dew forms. Expect mist when the air is close to it.
- **Wind chill** differs from the air temperature only in a breeze at 10 °C (50 °F) or below.
- **Air quality** is the US index for fine particles (PM2.5) alone. It leaves out ozone, other gases and pollen, and reaches about 5 days ahead.
`,
  },
  {
    id: "marine",
    title: "Marine",
    icon: "sail-boat",
    body: `
This is the forecast for open water, about 10 km (6 miles) out. Swipe the table sideways for more columns.

- **Waves** is the significant height of the whole sea: the average of its highest third. Single waves can be nearly twice as high.
- **Swell** is the most powerful swell, whichever way it is heading, so it can differ from the Surf tab's.
- **Water** is the temperature of the sea's surface.

The other columns are as in Wind and Weather.

Wind against a tidal stream, bars and headlands all raise steeper seas than the forecast shows. Check the official shipping forecast before you set out.
`,
  },
];
