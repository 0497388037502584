import { createCanvas, Path2D, type SKRSContext2D } from "@napi-rs/canvas";

/** The width and height of the shirt in path units. */
const SHIRT_SIZE = 24;

interface LogoPaths {
  shirt: Path2D;
  checkMark: Path2D;
}

export interface IconSpec {
  /** In pixels. */
  size: number;
  /** The shirt's width as a fraction of `size`. */
  shirtScale: number;
  shirtColor: string;
  /** Transparent when omitted. */
  backgroundColor?: string;
  /** In pixels. */
  cornerRadius?: number;
}

export function parseLogoPaths(svg: string): LogoPaths {
  const [shirt, checkMark] = Array.from(svg.matchAll(/<path d="([^"]+)"/g), (match) => match[1]);
  if (!shirt || !checkMark) throw new Error("svg must contain the shirt and check mark paths");
  return { shirt: new Path2D(shirt), checkMark: new Path2D(checkMark) };
}

function drawLogo(context: SKRSContext2D, paths: LogoPaths, spec: IconSpec): void {
  const scale = (spec.size * spec.shirtScale) / SHIRT_SIZE;
  const margin = (spec.size * (1 - spec.shirtScale)) / 2;
  context.save();
  context.translate(margin, margin);
  context.scale(scale, scale);
  context.lineCap = "round";
  context.lineJoin = "round";
  context.fillStyle = spec.shirtColor;
  context.strokeStyle = spec.shirtColor;
  context.fill(paths.shirt);
  context.stroke(paths.shirt);
  // Android reads only the alpha channel of monochrome and notification icons.
  context.globalCompositeOperation = "destination-out";
  context.lineWidth = 2;
  context.stroke(paths.checkMark);
  context.restore();
}

/** Returns a square PNG. */
export function renderIcon(paths: LogoPaths, spec: IconSpec): Buffer {
  const canvas = createCanvas(spec.size, spec.size);
  const context = canvas.getContext("2d");
  drawLogo(context, paths, spec);
  if (spec.backgroundColor) {
    context.globalCompositeOperation = "destination-over";
    context.fillStyle = spec.backgroundColor;
    context.roundRect(0, 0, spec.size, spec.size, spec.cornerRadius ?? 0);
    context.fill();
  }
  return canvas.encodeSync("png");
}
