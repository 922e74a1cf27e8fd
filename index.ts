import { registerRootComponent } from "expo";
import { createDeviceServices } from "@/device/deviceServices";
import { PhoneMap } from "@/device/PhoneMap";
import { createApp } from "@/root/createApp";

// app.config.ts refuses to build without this address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL!;

registerRootComponent(createApp({ ...createDeviceServices(apiUrl), MapSurface: PhoneMap }));
