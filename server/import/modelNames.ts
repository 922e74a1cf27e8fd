import type { Header } from "./grib/header";

// Originating centres, from WMO common code table C-11.
export const NOAA = 7;
export const ECMWF = 98;

const CENTRES: Record<number, string> = {
  [NOAA]: "NOAA",
  [ECMWF]: "ECMWF",
  54: "Environment Canada",
  74: "Met Office",
  78: "DWD",
  85: "Météo-France",
};

// By generating process. The GFS numbers its first step apart from the rest.
const NOAA_MODELS: Record<number, string> = {
  11: "GFS-Wave",
  81: "GFS",
  96: "GFS",
  88: "WAVEWATCH III",
  211: "AQM",
};

export function modelName({ centre, process, aerosolType }: Header): string {
  // ECMWF's process number changes with each upgrade of the same model.
  if (centre === ECMWF) return CENTRES[ECMWF];
  const noaaModel = Number.isNaN(aerosolType) ? NOAA_MODELS[process] : "GEFS-Aerosols";
  if (centre === NOAA && noaaModel) return `NOAA ${noaaModel}`;
  return `${CENTRES[centre] ?? `Centre ${centre}`} model ${process}`;
}
