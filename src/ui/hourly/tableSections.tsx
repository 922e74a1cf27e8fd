import type { SharedValue } from "react-native-reanimated";
import type { TableData } from "@/ui/hourly/columns";
import { HOURLY_TITLE, HourlyHead } from "@/ui/hourly/HourlyHead";
import { HourlyTable } from "@/ui/hourly/HourlyTable";
import type { Timed } from "@/ui/hourly/lines";
import { WideTable } from "@/ui/hourly/WideTable";
import { WideTableHead } from "@/ui/hourly/WideTableHead";
import type { Section } from "@/ui/sections/sectionIndex";

export function buildTableSection<Row extends Timed>(table: TableData<Row>): Section {
  return {
    title: HOURLY_TITLE,
    stickyHead: <HourlyHead {...table} />,
    content: <HourlyTable {...table} />,
  };
}

export function buildWideTableSection<Row extends Timed>(
  table: TableData<Row>,
  scrollX: SharedValue<number>,
): Section {
  return {
    title: HOURLY_TITLE,
    stickyHead: <WideTableHead {...table} scrollX={scrollX} />,
    content: <WideTable {...table} scrollX={scrollX} />,
  };
}
