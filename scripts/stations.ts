import { allStations } from "@/stations/catalogue";
import { searchStations } from "@/stations/search";

const text = process.argv.slice(2).join(" ");
const found = text.trim() === "" ? allStations() : searchStations(text);
for (const station of found) console.log(JSON.stringify(station));
