export { SuggestScreen as default } from "@/suggestions/components/SuggestScreen";
