import { GAUGE_ACCURACY, NAVIGATION_NOTICE } from "@/help/aboutSections";
import type { HelpTopic } from "@/help/helpTopics";

export const GENERAL_TOPICS: readonly HelpTopic[] = [
  {
    id: "stations",
    title: "Stations and favourites",
    icon: "map-marker-outline",
    body: `
Search by place, region or country, tap **Near me**, or use the map. Add a region or country to tell namesakes apart, as in "portsmouth uk".

## Where a station's tides come from

A station is either a tide gauge or a coastal place. A place shows the tides of the nearest gauge by water, and names it: "Tides at Cascais, 40 km away".

Those are the gauge's own times and heights. ${GAUGE_ACCURACY.trim()}

On a barrier island, check whether the gauge named under the curve is on the ocean or the lagoon side.

A place with no reliable gauge shows no tides. Its other tabs still work.

## Times

Every time is the station's local time. When that differs from your phone's, its offset from UTC is shown.

## Favourites

Tap the star to save a station, up to 50 of them. On the Favourites screen, hold a card to drag it, or swipe left to remove it.
`,
  },
  {
    id: "offline",
    title: "With no signal",
    icon: "cloud-off-outline",
    body: `
Star a station while you have a connection, and its **tides for the next 12 months** are saved on your phone, along with its latest forecast.

## Always available

Search, Near me, Fish, Sun & Moon and Help need no connection.

## Available once loaded

A station that you opened keeps its tides and forecast until the space is needed. A banner says when they were loaded. Tides do not go out of date, but weather does.

## Back in signal

Favourites update when you open the app or reconnect. Pull down on a station to update it yourself. A suggestion written offline is sent for you.

The map needs a connection.
`,
  },
  {
    id: "limits",
    title: "Safety and limits",
    icon: "alert-outline",
    body: `
**Not for navigation.** ${NAVIGATION_NOTICE.trim()}

## On tidal flats

The tide can come in faster than you walk, and can fill channels behind you first. Start back before low water, and check how far away the station's gauge is.

Predictions leave out wind, air pressure and river floods. An onshore gale can bring the water in earlier and much higher.

## What Foreshore does not have

- Tidal streams, rip currents or any other currents.
- Storm, flood or tsunami warnings.
- Shellfish closures, water quality or fishing rules.

## Forecasts

Weather and waves come from global models with points about 25 km (15 miles) apart. They miss local fog, squalls and the shelter of a headland, and get less reliable with each day ahead.

A dash means that there is no value. It never means zero.
`,
  },
];
