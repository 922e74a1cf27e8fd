export { SkyTab as default } from "@/sky/components/SkyTab";
