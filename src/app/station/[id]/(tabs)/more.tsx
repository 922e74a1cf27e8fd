export { MoreTab as default } from "@/station-view/components/MoreTab";
