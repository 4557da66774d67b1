// Lets Node run the server's TypeScript through SWC, which keeps the decorator metadata Nest needs.
import {fileURLToPath} from 'node:url';

process.env.SWC_NODE_PROJECT = fileURLToPath(new URL('../tsconfig.node.json', import.meta.url));
await import('@swc-node/register/esm-register');
