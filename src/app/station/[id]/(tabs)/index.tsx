export { TidesTab as default } from "@/tides/components/TidesTab";
