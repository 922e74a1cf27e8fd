export { HomeTabs as default } from "@/root/HomeTabs";
