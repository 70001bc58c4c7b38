const { availableParallelism } = require('node:os');

module.exports = {
  projects: ['<rootDir>/*/jest*.config.js'],
  // The default leaves one core free, which on two cores runs the files one after another.
  // More than four workers could exceed PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
