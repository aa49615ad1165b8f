import _ from 'lodash';
import {createWorkerPool} from './pool.js';

const getModuleUrl = fileName => new URL(fileName, import.meta.url).href;

// Each kind of work has its own pool, so that no kind waits behind another.
const POOL_OPTIONS = {
  smallPdfs: {
    moduleUrl: getModuleUrl('pdfTasks.js'),
    maxWaitingCount: 64,
    timeoutSeconds: 30,
    heapMb: 128,
    // Starting the thread takes longer than rendering 30 PDFs.
    idleSeconds: Infinity,
  },
  largePdfs: {
    moduleUrl: getModuleUrl('pdfTasks.js'),
    maxWaitingCount: 8,
    timeoutSeconds: 120,
    heapMb: 448,
    idleSeconds: 30,
  },
  imports: {
    moduleUrl: getModuleUrl('importTasks.js'),
    maxWaitingCount: 8,
    timeoutSeconds: 60,
    heapMb: 512,
    idleSeconds: 30,
  },
  ledger: {
    moduleUrl: getModuleUrl('ledgerTasks.js'),
    maxWaitingCount: 8,
    timeoutSeconds: 120,
    heapMb: 384,
    idleSeconds: 60,
  },
  returns: {
    moduleUrl: getModuleUrl('returnTasks.js'),
    maxWaitingCount: 16,
    timeoutSeconds: 120,
    heapMb: 384,
    idleSeconds: 30,
  },
  accounting: {
    moduleUrl: getModuleUrl('accountingTasks.js'),
    maxWaitingCount: 4,
    timeoutSeconds: 120,
    heapMb: 384,
    idleSeconds: 30,
  },
};

export const createWorkerPools = logger =>
  _.mapValues(POOL_OPTIONS, options => createWorkerPool(options, logger));
