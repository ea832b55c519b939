import { Router } from 'express';
import type { DataSource } from 'typeorm';
import { ApiError } from './apiError.js';

export function createHealthRouter(dataSource: DataSource): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await dataSource.query('SELECT 1');
    } catch (cause) {
      throw new ApiError('database_unavailable', { cause });
    }
    response.json({ status: 'ok' });
  });
}
