import { availableParallelism } from 'node:os';

/** One for each core. More than four could use up PostgreSQL's default of 100 connections. */
export const WORKERS = Math.min(availableParallelism(), 4);
