// What pdf.js needs in order to draw where there is no DOM.
import { createSurface, readPixels, type Surface } from '../../image/codec';

interface Held {
  canvas: OffscreenCanvas;
  context: Surface;
}

interface SoftMask {
  by: 'alpha' | 'luminosity';
  transfer: Uint8Array | null;
}

type Region = [x: number, y: number, width: number, height: number];

/**
 * pdf.js applies a soft mask through an SVG filter, which a worker cannot have. It asks for the
 * filter just before it draws the mask, so that one drawing is converted by hand instead. Without
 * this, drop shadows and fades come out as solid boxes.
 */
let nextMask: SoftMask | null = null;

function toOpacity(mask: CanvasImageSource, region: Region, how: SoftMask): OffscreenCanvas {
  const [x, y, width, height] = region;
  const surface = createSurface({ width, height });
  surface.drawImage(mask, -x, -y);
  const { data } = readPixels(surface);
  for (let i = 0; i < data.length; i += 4) {
    const light =
      how.by === 'alpha' ? 255 : 0.3 * data[i] + 0.59 * data[i + 1] + 0.11 * data[i + 2];
    const level = Math.round((light * data[i + 3]) / 255);
    data[i + 3] = how.transfer ? how.transfer[level] : level;
  }
  surface.putImageData(new ImageData(data, width), 0, 0);
  return surface.canvas;
}

export class FilterFactory {
  addAlphaFilter(transfer: Uint8Array): string {
    nextMask = { by: 'alpha', transfer };
    return 'none';
  }

  addLuminosityFilter(transfer: Uint8Array | null): string {
    nextMask = { by: 'luminosity', transfer };
    return 'none';
  }

  addFilter(): string {
    return 'none';
  }

  destroy(): void {
    nextMask = null;
  }
}

export class CanvasFactory {
  create(width: number, height: number): Held {
    const context = createSurface({ width, height });
    const draw = context.drawImage.bind(context) as (...values: unknown[]) => void;
    context.drawImage = (image: CanvasImageSource, ...place: number[]) => {
      const mask = nextMask;
      nextMask = null;
      if (!mask) return draw(image, ...place);
      const region = place.slice(0, 4) as Region;
      if (region[2] >= 1 && region[3] >= 1) draw(toOpacity(image, region, mask), ...place.slice(4));
    };
    return { canvas: context.canvas, context };
  }

  reset({ canvas }: Held, width: number, height: number): void {
    Object.assign(canvas, { width, height });
  }

  destroy(held: Held): void {
    this.reset(held, 0, 0);
  }
}
