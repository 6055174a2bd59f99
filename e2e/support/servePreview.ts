import { createServer } from 'node:http';

import sirv from 'sirv';

// `single` answers every deep link with index.html.
createServer(sirv('dev/dist', { single: true })).listen(Number(process.argv[2]), '127.0.0.1');
