import { constants } from 'node:zlib';
import compression from 'compression';

/**
 * Middleware for answers that hold many records. The quickest levels already
 * shrink them sixfold.
 */
export const compressed = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});
