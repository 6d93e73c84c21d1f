// Runs the server, the back office and the app from source, reloading each on change, open to the local network.
import { networkInterfaces } from 'node:os';
import { succeeds } from './shell';

const host =
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
const port = process.env.PORT ?? '3000';

console.log(`
App          http://${host}:8081 in a browser, or scan Expo's code with a phone
Back office  http://${host}:5173/admin/
API          http://${host}:${port}/api
`);

await Promise.all([
  succeeds('tsx watch --clear-screen=false apps/server/src/cli.ts serve --demo < /dev/null', {
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://${host}:${port}`,
    CORS_ORIGINS: `http://localhost:8081,http://${host}:8081`,
  }),
  succeeds('npm exec -w apps/admin -- vite --host --port 5173 --clearScreen false < /dev/null', {
    API_URL: `http://127.0.0.1:${port}`,
  }),
  succeeds('npm start -w apps/mobile -- --port 8081', { EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}` }),
]);
