export { WindTab as default } from "@/wind/components/WindTab";
