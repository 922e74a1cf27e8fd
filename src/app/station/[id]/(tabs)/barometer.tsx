export { BarometerTab as default } from "@/barometer/components/BarometerTab";
