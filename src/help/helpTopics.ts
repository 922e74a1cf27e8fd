import { MORE_TAB_TOPICS } from "@/help/topics/moreTabTopics";
import { GENERAL_TOPICS } from "@/help/topics/generalTopics";
import { MAIN_TAB_TOPICS } from "@/help/topics/mainTabTopics";
import type { IconName } from "@/ui/Icon";

export interface HelpTopic {
  id: string;
  title: string;
  icon: IconName;
  /** Markdown. */
  body: string;
}

export const HELP_GROUPS = [
  { title: "Using Foreshore", topics: GENERAL_TOPICS },
  { title: "Reading the tabs", topics: [...MAIN_TAB_TOPICS, ...MORE_TAB_TOPICS] },
];

export const HELP_TOPICS: readonly HelpTopic[] = HELP_GROUPS.flatMap(({ topics }) => topics);
