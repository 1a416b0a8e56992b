// The child process of `forkTestServer`.
const { readSignInCode } = require('../../../dev/mailbox');
const { startTestServer } = require('../../support/test-server');

startTestServer().then(server => {
  process.on('message', email =>
    process.send(readSignInCode(server.mailbox, email)),
  );
  process.on('disconnect', server.stop);
  process.send(server.url);
});
