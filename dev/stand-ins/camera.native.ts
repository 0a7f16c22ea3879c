// The sample pages are drawn on a canvas, which only a browser has.
export { camera as devCamera } from '@flatleaf/mobile/lib/platform/camera';
