export { AppShell as default } from "@/root/AppShell";

// A link straight to a station still has Favourites behind it.
export const unstable_settings = { anchor: "(home)" };
