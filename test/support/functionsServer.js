// Serves the built functions to the connections that functionsProcess.ts hands over.
const { createServer } = require('node:http');
const express = require('express');
const { initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');

const db = getFirestore(initializeApp());
db.settings({ projectId: process.argv[2] });
const functions = require('../../functions');

const transactions = [];
const runTransaction = db.runTransaction.bind(db);
db.runTransaction = (...settings) => {
  transactions.push(runTransaction(...settings));
  return transactions.at(-1);
};

/** Drops whatever is under way, but leaves no locks behind. */
process.on('SIGTERM', async () => {
  db.runTransaction = () => new Promise(() => {});
  await Promise.allSettled(transactions);
  process.exit();
});

const bodies = { limit: '32mb', verify: (request, _, bytes) => (request.rawBody = bytes) };

const app = express()
  .use(express.json(bodies), express.raw(bodies))
  .post('/triggers/:name', async ({ params: { name }, body: { params, fields } }, response) => {
    await functions[name].run({ params, data: { get: field => fields[field] } });
    response.end();
  })
  .use('/:project/:region/:name', (request, response) =>
    functions[request.params.name](request, response),
  );

const server = createServer(app);
process.on('message', (_, socket) => socket && server.emit('connection', socket));
process.on('disconnect', () => process.exit());
process.send('ready');
