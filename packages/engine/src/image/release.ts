/**
 * Frees what nothing will read again. The collector would let several pages' worth pile up, and iOS
 * caps the memory of all canvases together.
 */
export function release(held: { canvas: OffscreenCanvas } | ArrayBufferView<ArrayBuffer>): void {
  if ('canvas' in held) {
    held.canvas.width = 0;
    return;
  }
  // A buffer that is sent nowhere is freed. `transfer(0)` would leave that of an ImageData held.
  const { port1, port2 } = new MessageChannel();
  port2.close();
  port1.postMessage(null, [held.buffer]);
  port1.close();
}
