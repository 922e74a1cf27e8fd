export { HelpScreen as default } from "@/help/components/HelpScreen";
