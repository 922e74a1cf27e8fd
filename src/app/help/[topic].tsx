export { HelpTopicScreen as default } from "@/help/components/HelpTopicScreen";
