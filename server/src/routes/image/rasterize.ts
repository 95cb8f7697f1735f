import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { ResvgRenderOptions } from '@resvg/resvg-js';

/** Inline, so that it runs the same from the TypeScript source and from the server's bundle. */
const WORKER_SOURCE = `
  const { parentPort, workerData: { modulePath, svg, options } } = require('node:worker_threads');
  const { Resvg } = require(modulePath);
  parentPort.postMessage(new Resvg(svg, options).render().asPng());`;

/**
 * Renders `svg` as a PNG in a short-lived worker. resvg holds its pixels outside the JavaScript heap
 * until a full garbage collection, which a server seldom runs; a worker frees them when it exits.
 */
export async function rasterizeSvg(svg: string, options: ResvgRenderOptions): Promise<Buffer> {
  const workerData = { modulePath: require.resolve('@resvg/resvg-js'), svg, options };
  const worker = new Worker(WORKER_SOURCE, { eval: true, execArgv: [], workerData });
  const [png] = (await once(worker, 'message')) as [Uint8Array];
  return Buffer.from(png);
}
