// maildev is a singleton that calls process.exit on SIGINT, so it runs in its own process.
import MailDev from 'maildev';

const [smtp, web] = process.argv.slice(2).map(Number);
const maildev = new MailDev({ smtp, web, ip: '127.0.0.1', silent: true });

maildev.on('new', (mail) => process.send?.(mail));
maildev.listen();
process.on('disconnect', () => process.exit());
