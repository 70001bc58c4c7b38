// Node takes longer to free a worker's heap than the 500 ms that Jest waits, which Jest reports as
// a leak. process.exit skips that step. A real leak keeps `beforeExit` from firing and is reported.
process.once('beforeExit', () => process.exit());
