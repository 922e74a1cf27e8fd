import { renderHook } from "@testing-library/react-native";
import { useFormat } from "@/settings/hooks/useFormat";
import { changeSettings, useSettings } from "@/settings/hooks/useSettings";
import { HOUR } from "@/time";
import { NOW } from "../../support/replies";
import { startData } from "../../support/startData";
import { perform } from "../../support/timing";

jest.useFakeTimers();

test("settings start from the locale, and once saved no longer follow it", async () => {
  const { storage } = await startData({ locale: { region: "US" } });
  await perform(() => changeSettings({ speedUnit: "kn", locationDenied: true }));
  await startData({ storage, locale: { region: "FR" } });
  expect(renderHook(useSettings).result.current).toEqual({
    heightUnit: "ft",
    speedUnit: "kn",
    pressureUnit: "inHg",
    tempUnit: "F",
    clock24: false,
    lastStationId: null,
    noticeDismissed: false,
    locationDenied: true,
  });
});

test("the format follows the units and the clock", async () => {
  await startData();
  const format = renderHook(useFormat).result;
  const span = { start: NOW, end: NOW + 4 * HOUR };
  expect(format.current.span(span, "Europe/Paris")).toBe("09:00–13:00");
  expect(format.current.height.text(1.5)).toBe("1.5 m");

  await perform(() => changeSettings({ heightUnit: "ft", clock24: false }));
  expect(format.current.span(span, "Europe/Paris")).toBe("9:00am–1:00pm");
  expect(format.current.hour(16)).toBe("4pm");
  expect(format.current.height.text(1.5)).toBe("4.9 ft");
});

test("other settings neither change the format nor render its readers again", async () => {
  await startData();
  const reader = jest.fn(useFormat);
  const { result, rerender } = renderHook(reader);
  const before = result.current;
  await perform(() => changeSettings({ lastStationId: "somewhere", noticeDismissed: true }));
  expect(reader).toHaveBeenCalledTimes(1);
  rerender({});
  expect(result.current).toBe(before);
});
