import {config} from 'zod';

// The server's Content-Security-Policy forbids eval, which zod tries as soon as a schema is made.
config({jitless: true});
