import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SettingChoice } from "@/settings/components/SettingChoice";
import { useFormat } from "@/settings/hooks/useFormat";
import { Card } from "@/ui/Card";

export function UnitsCard(): ReactElement {
  const { distance, rain } = useFormat();
  return (
    <Card style={styles.card}>
      <SettingChoice
        name="heightUnit"
        label="Height"
        note={`Distance: ${distance.symbol} · Rain: ${rain.symbol}`}
        options={[
          { value: "m", label: "Metres" },
          { value: "ft", label: "Feet" },
        ]}
      />
      <SettingChoice
        name="speedUnit"
        label="Wind speed"
        options={[
          { value: "kmh", label: "km/h" },
          { value: "kn", label: "knots" },
          { value: "ms", label: "m/s" },
          { value: "mph", label: "mph" },
        ]}
      />
      <SettingChoice
        name="pressureUnit"
        label="Pressure"
        options={[
          { value: "hPa", label: "hPa" },
          { value: "inHg", label: "inHg" },
          { value: "mmHg", label: "mmHg" },
        ]}
      />
      <SettingChoice
        name="tempUnit"
        label="Temperature"
        options={[
          { value: "C", label: "°C" },
          { value: "F", label: "°F" },
        ]}
      />
      <SettingChoice
        name="clock24"
        label="Clock"
        note="Always the station’s local time"
        options={[
          { value: true, label: "24-hour" },
          { value: false, label: "12-hour" },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 14, paddingBottom: 16 } });
