export { FishTab as default } from "@/fish/components/FishTab";
