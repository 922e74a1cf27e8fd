import type { ZoomTransform } from "d3-zoom";
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type MouseEvent,
  type ReactElement,
} from "react";
import type { Size } from "@/map/viewport";
import { useTheme } from "@/ui/useTheme";
import { createLandPath, loadLandRings, type Ring } from "./land";

const LIGHT_COLOURS = { sea: "#C9E1F2", land: "#F5F1E6", coastline: "#A9BCC9" };
const DARK_COLOURS = { sea: "#0A1C2C", land: "#26333D", coastline: "#43586A" };

interface Props {
  transform: ZoomTransform;
  size: Size;
  onClick(event: MouseEvent): void;
}

export function LandCanvas({ transform, size, onClick }: Props): ReactElement {
  const colours = useTheme().dark ? DARK_COLOURS : LIGHT_COLOURS;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [rings, setRings] = useState<Ring[]>([]);
  useEffect(() => void loadLandRings().then(setRings), []);

  useLayoutEffect(() => {
    const context = canvasRef.current!.getContext("2d")!;
    const landPath = createLandPath(rings, transform, size);
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    context.fillStyle = colours.land;
    context.strokeStyle = colours.coastline;
    context.lineJoin = "round";
    context.fill(landPath);
    context.stroke(landPath);
  }, [rings, transform, size, colours]);

  return (
    <canvas
      ref={canvasRef}
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
      onClick={onClick}
      style={{ width: size.width, height: size.height, background: colours.sea }}
    />
  );
}
