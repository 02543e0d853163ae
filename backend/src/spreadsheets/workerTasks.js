import {once} from 'node:events';
import {parentPort, Worker, workerData} from 'node:worker_threads';
import {ApiError} from '../errors/ApiError.js';

// Spreadsheet libraries load only in short-lived workers, so they neither
// block other requests nor stay in the server's memory.

// A third of Node's default, which lowers the server's peak memory.
const YOUNG_GENERATION_MEGABYTES = 16;

/** Resolves to the result of the module at `url`, which calls `serveWorkerTask`. */
export async function runWorkerTask(url, input, {resourceLimits, signal} = {}) {
  const worker = new Worker(url, {
    workerData: input,
    resourceLimits: {
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
      ...resourceLimits,
    },
  });
  try {
    const [{result, refusal}] = await once(worker, 'message', {signal});
    if (refusal) {
      throw new ApiError(refusal.code, refusal.message, refusal.details);
    }
    return result;
  } finally {
    // An error event without a listener would end the process.
    worker.on('error', () => {});
    await worker.terminate();
  }
}

export async function serveWorkerTask(runTask) {
  try {
    parentPort.postMessage({result: await runTask(workerData)});
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const {code, message, details} = error;
    parentPort.postMessage({refusal: {code, message, details}});
  }
}
