import type { HelpTopic } from "@/help/helpTopics";

export const MAIN_TAB_TOPICS: readonly HelpTopic[] = [
  {
    id: "summary",
    title: "Summary",
    icon: "view-grid-outline",
    body: `
Summary shows the station as it is now. Tap a tile to read what it means and to open its full tab.

## The header

- **The date** applies to every tab, from today to 7 days ahead. On another day, values for "now" become values for midday.
- **The star** saves the station to Favourites.
- **The list button** jumps to a section of the tab.

Sun & Moon, Barometer, Wind, Weather and Marine are under **More**.
`,
  },
  {
    id: "tides",
    title: "Tides",
    icon: "waves",
    body: `
The curve shows the day's highs and lows, with night shaded. Touch it to read the height at any time. Between a high and a low the curve is an estimate, and in shallow harbours it can be over half a metre (2 feet) out.

## Heights

Heights are measured from the level named under the curve, so they can be negative. They are not depths. Outside the United States that level is computed, and often lies 20 to 40 cm (about a foot) from the zero of official charts.

## The coefficient

It compares the day's largest rise or fall with an average spring tide at this station, which is 100.

- **20 to 44:** weak
- **45 to 69:** medium
- **70 to 89:** strong
- **90 to 120:** very strong

It is local to the station, and reads several points above the French national coefficient. Where the spring range is under 10 cm (4 inches), there is none.

## For fishing

The strip marks an hour either side of each high and low, when many anglers expect fish to feed.

## The month

**Month** lists every tide for up to 12 months ahead, and marks the lows that fall in daylight.
`,
  },
  {
    id: "surf",
    title: "Reading a surf forecast",
    icon: "surfing",
    body: `
Read three things together: the swell's height, its period and the wind.

## Height

Heights are for open water, and are the average of the highest third of waves. Single waves can be nearly twice as high. How they break depends on the sea bed, so Foreshore gives no breaking height or star rating.

**Swell** has travelled from distant weather. **Wind sea** is chop from the local wind. **Total sea** is both together, and leads the screen when the wind sea is the larger.

## Period

The seconds between waves. At the same height, twice the period carries twice the power.

- **Under 6 s:** chop
- **6 to 8 s:** wind swell
- **9 to 11 s:** medium period
- **12 to 14 s:** groundswell
- **15 s and over:** long period

## Direction

Letters and degrees say where swell or wind comes **from**. Arrows point where it **goes**. A swell marked "heading away" is travelling out to sea from this shore.

## Wind

Offshore wind blows from the land and smooths the waves. Onshore wind breaks them up. Under 8 km/h (5 mph) it is light from any side.

**Strong offshore** means force 5 or more. It can carry you out to sea.

## The cleanest window

It is the longest stretch of daylight still to come in which:

- a swell of at least 0.3 m (1 foot) and 6 s is heading in, and is no smaller than the wind sea;
- the wind is light, offshore or cross-offshore, and under force 5;
- no gust reaches gale force.

Many days have none. Clean does not mean safe, or right for your ability.
`,
  },
  {
    id: "fish",
    title: "Fish activity",
    icon: "fish",
    body: `
Solunar periods are **a tradition, not a measurement**. They say that fish feed most when the moon is overhead, underfoot, rising or setting. They know nothing of species, season or weather.

## Periods

- **Major:** an hour either side of the moon passing overhead or underfoot.
- **Minor:** half an hour either side of moonrise and moonset.

## The hourly bars

Each hour starts at 20, out of 100. It gains 40 in a major period, 20 in a minor one, 15 within an hour of sunrise or sunset, and up to 15 near new and full moon.

## The day

The day score is the average of the 24 bars. It earns 2 fish from 35, 3 from 50 and 4 from 65. Real days rate 2 or 3 fish, so compare their scores. **Month** marks the best days.
`,
  },
];
