import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import { ABOUT_SECTIONS } from "@/help/aboutSections";
import { Card } from "@/ui/Card";
import { Page } from "@/ui/Page";
import { RichText } from "@/ui/RichText";
import { Fill, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

export function AboutScreen(): ReactElement {
  return (
    <Page title="About">
      <Card>
        <Row gap={14}>
          <Image aria-hidden source={require("@/assets/images/splash.png")} style={styles.icon} />
          <Fill accessible>
            <Text variant="title">Foreshore</Text>
            <Text tone="quiet">Version {Constants.expoConfig?.version}</Text>
          </Fill>
        </Row>
      </Card>
      {ABOUT_SECTIONS.map(({ title, body }) => (
        <Card key={title} title={title}>
          <RichText markdown={body} />
        </Card>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ icon: { width: 56, height: 56 } });
