export { InfoScreen as default } from "@/summary/components/InfoScreen";
