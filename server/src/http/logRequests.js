/** Logs the route's pattern and never the URL, which may hold a token. */
export const logRequests = logger => (req, res, next) => {
  const started = performance.now();
  res.once('close', () =>
    logger.info(
      {
        method: req.method,
        route: req.route?.path,
        status: res.statusCode,
        ms: Math.round(performance.now() - started),
        account: req.session?.practitionerId,
      },
      res.writableFinished ? 'request' : 'request cut short',
    ),
  );
  next();
};
