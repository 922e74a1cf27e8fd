export { StationView as default } from "@/station-view/components/StationView";
