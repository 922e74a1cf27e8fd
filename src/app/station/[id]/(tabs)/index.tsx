export { SummaryTab as default } from "@/summary/components/SummaryTab";
