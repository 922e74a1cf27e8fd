import { allStations } from "@/stations/catalogue";
import { searchStations } from "@/stations/search";

// EPIPE means that the reader, such as `head`, has all the lines that it needs.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

const text = process.argv.slice(2).join(" ");
const found = text.trim() === "" ? allStations() : searchStations(text);
for (const station of found) console.log(JSON.stringify(station));
