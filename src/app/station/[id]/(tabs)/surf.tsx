export { SurfTab as default } from "@/surf/components/SurfTab";
