/** The Markdown text of each Info screen. */
export const EXPLANATIONS = {
  nextTide: `
The time and height of the next high or low water, by the station's clock. After a low, the water starts coming back in.

Heights are measured from a fixed level, named on the Tides tab. They are not water depths. Wind and air pressure can bring the real tide earlier and higher than predicted.
`,
  coefficient: `
How big the day's tide is, on a scale from **20 to 120**. An average spring tide at this station is 100.

A high coefficient means higher highs, lower lows and water that moves faster. Under 45 is weak, 45 to 69 medium, 70 to 89 strong, and 90 or more very strong.
`,
  swell: `
The height, period and direction of the main swell in open water. The period is the number of seconds between waves, and a longer one carries more power.

When waves from the local wind are larger than the swell, the **total sea** is shown instead. Breaking waves can be larger or smaller than either.
`,
  fish: `
The day's rating, from **1 to 4 fish**. It comes from the day score, the average of the hourly activity from 0 to 100.

Activity follows the moon's position and phase, sunrise and sunset. This is an angling tradition, not a measurement.
`,
  pressure: `
Air pressure at sea level, and whether it has risen or fallen over the last 3 hours.

Falling pressure often comes before wind and rain. Many anglers find a slow fall the best time to fish.
`,
  sun: `
When the top of the sun crosses a level horizon, by the station's clock. Cliffs and hills can hide it for longer.

There is usually enough light to see for a while before sunrise and after sunset.
`,
  wind: `
The average wind speed on the coast, 10 metres (33 feet) above the ground, and its force on the Beaufort scale from 0 to 12.

The letters say where it comes from, and the arrow points where it goes. Gusts are stronger, and so is the wind at sea on most days.
`,
  airTemperature: `
The temperature of the air in the shade, on the coast.

**Feels like** also allows for wind and humidity.
`,
  waterTemperature: `
The temperature of the sea's surface in open water near the station, from the weather model.

Shallows and river mouths can be several degrees warmer or colder. Water under 15 °C (59 °F) can cause cold shock, even on a warm day.
`,
  airQuality: `
The US air quality index, from **0 to 500**. Up to 50 is good and up to 100 is moderate. Above that, sensitive people are the first to be affected.

It covers fine particles (PM2.5) only, such as smoke and dust. It leaves out ozone, other gases and pollen, and is a forecast, not a measurement.
`,
};
