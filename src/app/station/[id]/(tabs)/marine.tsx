export { MarineTab as default } from "@/marine/components/MarineTab";
