import type { ReactElement, ReactNode } from "react";
import { contains } from "@/time";
import { Card } from "@/ui/Card";
import { Deferred } from "@/ui/Deferred";
import type { TableData } from "@/ui/hourly/columns";
import { HourlyRow } from "@/ui/hourly/HourlyRow";
import { hourLabel, rowAt, tableLines, type Marker, type Timed } from "@/ui/hourly/lines";
import { MarkerRow } from "@/ui/hourly/MarkerRow";
import { useTableLayout } from "@/ui/hourly/useTableLayout";

interface Props<Row> extends TableData<Row> {
  chosen?: number | null;
  markers?: readonly Marker[];
  /** With this, a tap opens a row. */
  renderDetail?(row: Row): ReactNode;
}

/** The body under an `HourlyHead` of the same shape. */
export function HourlyTable<Row extends Timed>(props: Props<Row>): ReactElement {
  const { columns, day, clock24, rows, night, now, chosen, markers = [], renderDetail } = props;
  const layout = useTableLayout(props);
  const nowRow = now === null ? null : rowAt(rows, now);

  const lines = tableLines(rows, markers, day.zone).map((line) => {
    const isNight = night.some((span) => contains(span, line.time));
    return "marker" in line ? (
      <MarkerRow key={line.marker.text} {...line.marker} layout={layout} isNight={isNight} />
    ) : (
      <HourlyRow
        // Keyed by the hour of the day, so that another date reuses the rows.
        key={line.time - day.start}
        row={line.row}
        label={hourLabel(line.time, day.zone, clock24)}
        columns={columns}
        layout={layout}
        isNight={isNight}
        isNow={line.row === nowRow}
        isChosen={line.time === chosen}
        renderDetail={renderDetail}
      />
    );
  });

  const inFirstView = layout.wrapped ? 5 : 12;
  return (
    <Card flush part="body" role="list">
      {lines.slice(0, inFirstView)}
      <Deferred>{lines.slice(inFirstView)}</Deferred>
    </Card>
  );
}
