export const NAVIGATION_NOTICE = `
Foreshore is a planning aid. Its tides and forecasts are predictions and can be wrong. Use official charts, tide tables and warnings wherever safety depends on them.
`;

export const GAUGE_ACCURACY = `
Where a place shows a nearby gauge's tides, high water is typically within 10 minutes of the gauge's, and within 50 minutes nine times in ten. The gap grows with distance, and in lagoons and estuaries it can be hours.
`;

/** Each `body` is Markdown. */
export const ABOUT_SECTIONS = [
  { title: "Not for navigation", body: NAVIGATION_NOTICE },
  { title: "Tides from a nearby gauge", body: GAUGE_ACCURACY },
  {
    title: "Privacy",
    body: `
There is no account, advertising or tracking.

- Your position, searches and settings stay on your phone.
- The Foreshore server sees your internet address and which stations your phone asks for, favourites included.
- A suggestion is stored with its text, category and time, and nothing about who sent it.
- The map is drawn by Apple Maps on iPhone and Google Maps on Android, which see the area that you view.
`,
  },
  {
    title: "Data credits",
    body: `
- **Tides:** harmonic constants from NOAA (public domain), the Norwegian Mapping Authority, Kartverket (CC BY 4.0), and TICON-4 by Hart-Davis, Dettmering and Seitz, 2025 (CC BY 4.0, some gauges CC BY-NC 4.0). The Neaps tide database collected and modified them, and Foreshore corrects some names and positions.
- **Places:** GeoNames (CC BY 4.0).
- **Coastlines and time zone borders:** © OpenStreetMap contributors (ODbL).
- **Weather, waves and air quality:** the model named at the foot of each tab. NOAA's GFS, GFS-Wave and GEFS-Aerosols are in the public domain.
- **Sun, moon and eclipses:** computed with SunCalc and Astronomy Engine.
- **Type and icons:** Inter (Open Font License) and Material Design Icons (Apache 2.0).
`,
  },
];
