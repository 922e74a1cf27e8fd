export { AboutScreen as default } from "@/help/components/AboutScreen";
