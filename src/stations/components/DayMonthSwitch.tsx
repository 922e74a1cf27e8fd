import type { ReactElement } from "react";
import { monthOf } from "@/dates";
import { useOpenStation } from "@/stations/hooks/useOpenStation";
import { Segmented } from "@/ui/Segmented";

const VIEWS = [
  { value: false, label: "Day" },
  { value: true, label: "Month" },
];

export function DayMonthSwitch(): ReactElement {
  const { day, month, chooseMonth } = useOpenStation();
  return (
    <Segmented
      label="Day or month"
      options={VIEWS}
      value={month !== null}
      onChange={(wholeMonth) => chooseMonth(wholeMonth ? (month ?? monthOf(day.date)) : null)}
    />
  );
}
