import './workers';

/** A worker cannot begin to load while this thread is busy setting up pdf.js. */
const WORKER_LEAD_MS = 20;

setTimeout(() => import('./main'), WORKER_LEAD_MS);
