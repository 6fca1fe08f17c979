// Plain JavaScript, because a worker thread does not inherit the TypeScript loader.
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const picture = await decodeHeic({ buffer: workerData });
parentPort?.postMessage(picture, [/** @type {ArrayBuffer} */ (picture.data.buffer)]);
