export { StationTabs as default } from "@/station-view/components/StationTabs";
