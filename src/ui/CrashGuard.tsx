import { Component, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { log } from "@/log";
import { Button } from "@/ui/Button";
import { Fill } from "@/ui/Row";
import { StateCard } from "@/ui/StateCard";
import { GUTTER } from "@/ui/theme";

interface State {
  crashed: boolean;
}

/** Keeps a crash inside the one screen that it happened on. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    log.error("A screen crashed:", error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Fill style={styles.page}>
        <StateCard
          icon="alert-circle-outline"
          tone="warning"
          title="This screen stopped working"
          text="The rest of the app still works, and nothing that you saved is lost."
        >
          <Button
            kind="filled"
            label="Try again"
            onPress={() => this.setState({ crashed: false })}
          />
        </StateCard>
      </Fill>
    );
  }
}

/** A navigator's `screenLayout`. */
export function guardScreen({ children }: { children: ReactNode }): ReactElement {
  return <CrashGuard>{children}</CrashGuard>;
}

const styles = StyleSheet.create({ page: { padding: GUTTER, justifyContent: "center" } });
