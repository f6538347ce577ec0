const { format } = require('node:util');

// Messages are collected, because a throw inside the console call could be caught by its caller.
const messages = [];

for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    messages.push(new Error(`console.${method}: ${format(...values)}`));
  };
}

function assertNoMessages() {
  const [firstMessage] = messages.splice(0);
  if (firstMessage) throw firstMessage;
}

afterEach(assertNoMessages);
afterAll(assertNoMessages);
